import type { Address, ShippingCountry } from '@cranny/api-client';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckRow, Icon, RadioGroup, Sheet, Text, Touchable } from '@/components/ui';
import { formatDeliveryDays } from '@/lib/shop/labels';
import { createThemedStyles, radius, spacing } from '@/lib/theme';

export function CountryField({ countries }: { countries: ShippingCountry[] }) {
  const { t } = useTranslation('checkout');
  const styles = useStyles();
  const { control, getValues, trigger } = useFormContext<Address>();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'country' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const countryName = countries.find(({ code }) => code === value)?.name ?? t('chooseCountry');

  function selectCountry(code: string) {
    onChange(code);
    if (getValues('postcode')) void trigger('postcode');
    setIsSheetOpen(false);
  }

  return (
    <View style={styles.field}>
      <Text variant="bodyStrong">{t('fields.country')}</Text>
      <Touchable
        aria-label={`${t('fields.country')}: ${countryName}`}
        aria-expanded={isSheetOpen}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.input, error && styles.invalid]}
      >
        <Text variant="input" style={styles.value}>
          {countryName}
        </Text>
        <Icon name="chevron-down" size={18} color="textMuted" />
      </Touchable>
      {error && (
        <Text variant="caption" color="danger" role="alert">
          {error.message}
        </Text>
      )}
      {isSheetOpen && (
        <Sheet title={t('chooseCountry')} onClose={() => setIsSheetOpen(false)}>
          <RadioGroup label={t('fields.country')}>
            {countries.map((country) => (
              <CheckRow
                key={country.code}
                kind="option"
                title={country.name}
                detail={formatDeliveryDays(country)}
                isChecked={country.code === value}
                onPress={() => selectCountry(country.code)}
              />
            ))}
          </RadioGroup>
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  input: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.thumbnail,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  value: { flex: 1 },
}));
