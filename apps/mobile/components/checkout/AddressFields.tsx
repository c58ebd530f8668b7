import type { Address, ShippingCountry } from '@cranny/api-client';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/ui';
import { spacing, useScaledWidth } from '@/lib/theme';

import { CountryField } from './CountryField';

const MIN_ROW_WIDTH = 340;

type AddressFieldsProps = {
  countries: ShippingCountry[];
  /** Called by the return key of the last field. */
  onSubmitEditing?: () => void;
};

/** The fields of `createAddressSchema`. Render them inside a `FormProvider`. */
export function AddressFields({ countries, onSubmitEditing }: AddressFieldsProps) {
  const { t } = useTranslation('checkout');
  const { control, setFocus } = useFormContext<Address>();
  const countryCode = useWatch({ control, name: 'country' });
  const isRow = useScaledWidth() >= MIN_ROW_WIDTH;
  const postcodeExample = countries.find(({ code }) => code === countryCode)?.postcodeExample;
  const hasNumericPostcode = /^\d+$/.test(postcodeExample ?? '');
  const sharedProps = {
    control,
    autoCorrect: false,
    autoCapitalize: 'words',
    enterKeyHint: 'next',
    submitBehavior: 'submit',
  } as const;
  return (
    <View style={styles.fields}>
      <CountryField countries={countries} />
      <FormTextField
        {...sharedProps}
        name="name"
        label={t('fields.name')}
        autoComplete="name"
        onSubmitEditing={() => setFocus('street')}
      />
      <FormTextField
        {...sharedProps}
        name="street"
        label={t('fields.street')}
        autoComplete="street-address"
        textContentType="streetAddressLine1"
        onSubmitEditing={() => setFocus('postcode')}
      />
      <View style={isRow ? styles.row : styles.fields}>
        <View style={isRow && styles.postcode}>
          <FormTextField
            {...sharedProps}
            name="postcode"
            label={t('fields.postcode')}
            autoComplete="postal-code"
            autoCapitalize="characters"
            inputMode={hasNumericPostcode ? 'numeric' : 'text'}
            maxLength={20}
            onSubmitEditing={() => setFocus('city')}
          />
        </View>
        <View style={isRow && styles.city}>
          <FormTextField
            {...sharedProps}
            name="city"
            label={t('fields.city')}
            autoComplete="postal-address-locality"
            textContentType="addressCity"
            onSubmitEditing={onSubmitEditing}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  postcode: { flex: 2 },
  city: { flex: 3 },
});
