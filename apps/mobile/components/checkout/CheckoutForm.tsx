import type { Order, SavedAddress, ShippingCountry } from '@cranny/api-client';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { QuoteStatus } from '@/components/cart/QuoteStatus';
import { ActionBar, Button, Card, Notice, ScreenScroll, Section, SwitchRow } from '@/components/ui';
import { useAddressesQuery, useSaveAddressMutation } from '@/lib/addresses/queries';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { useQuote } from '@/lib/cart/quote';
import { findSavedAddress, selectAddress, type CheckoutValues } from '@/lib/orders/checkoutForm';
import { payOrder } from '@/lib/orders/payment';
import { showToast } from '@/lib/toast';

import { AddressFields } from './AddressFields';
import { EmailField } from './EmailField';
import { PaymentSheet } from './PaymentSheet';
import { SavedAddresses } from './SavedAddresses';
import { useCheckoutForm } from './useCheckoutForm';

export function CheckoutForm({ countries }: { countries: ShippingCountry[] }) {
  const { t } = useTranslation('checkout');
  const form = useCheckoutForm(countries);
  const values = useWatch({ control: form.control, compute: (current: CheckoutValues) => current });
  const { quote, isCurrent, error, refetch } = useQuote();
  const { data: savedAddresses = [] } = useAddressesQuery();
  const saveAddressMutation = useSaveAddressMutation();
  const [submittedValues, setSubmittedValues] = useState<CheckoutValues | null>(null);
  const savedAddress = findSavedAddress(savedAddresses, values);

  const submitForm = form.handleSubmit((validValues) => {
    if (validValues.savesAddress && !savedAddress) saveAddress(validValues);
    setSubmittedValues(validValues);
  });

  function saveAddress(validValues: CheckoutValues) {
    form.setValue('savesAddress', false);
    saveAddressMutation.mutate(
      { id: randomUUID(), ...selectAddress(validValues) },
      { onError: (cause) => showToast(t('addressNotSaved', { reason: getErrorMessage(cause) })) },
    );
  }

  function fillAddress(address: SavedAddress) {
    form.reset({ ...form.getValues(), ...selectAddress(address) });
  }

  // The order's screen opens first, because the provider's return link leads to it.
  function startPayment(order: Order) {
    setSubmittedValues(null);
    router.replace(`/order/${order.id}`);
    if (order.canPay) void payOrder(order.id);
  }

  return (
    <FormProvider {...form}>
      <ScreenScroll>
        <QuoteStatus error={error} onRetry={refetch} />
        {isCurrent && !quote?.isOrderable && (
          <Notice tone="danger" message={t('cartChanged')}>
            <Button
              variant="outline"
              size="small"
              label={t('reviewCart')}
              onPress={() => router.dismissTo('/cart')}
            />
          </Notice>
        )}
        <SavedAddresses
          addresses={savedAddresses}
          countries={countries}
          selectedId={savedAddress?.id}
          onSelect={fillAddress}
        />
        <Section title={t('address')}>
          <AddressFields countries={countries} onSubmitEditing={() => form.setFocus('email')} />
        </Section>
        <EmailField
          control={form.control}
          name="email"
          label={t('fields.email')}
          hint={t('emailHint')}
        />
        {!savedAddress && (
          <Card>
            <SwitchRow
              title={t('saveAddress')}
              value={values.savesAddress}
              onValueChange={(value) => form.setValue('savesAddress', value)}
            />
          </Card>
        )}
      </ScreenScroll>
      <ActionBar isStacked>
        <Button
          label={t('continue')}
          disabled={!isCurrent || !quote?.isOrderable}
          onPress={() => submitForm()}
        />
      </ActionBar>
      {submittedValues && (
        <PaymentSheet
          values={submittedValues}
          countries={countries}
          onOrdered={startPayment}
          onClose={() => setSubmittedValues(null)}
        />
      )}
    </FormProvider>
  );
}
