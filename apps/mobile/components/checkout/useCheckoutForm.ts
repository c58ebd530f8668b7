import type { ShippingCountry } from '@cranny/api-client';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { useAccountQuery } from '@/lib/account/queries';
import { createEmptyAddress } from '@/lib/addresses/schema';
import {
  createCheckoutSchema,
  useCheckoutDraftStore,
  type CheckoutValues,
} from '@/lib/orders/checkoutForm';

/** The checkout form, which starts from the stored draft and stores every change. */
export function useCheckoutForm(countries: ShippingCountry[]) {
  const accountEmail = useAccountQuery().data?.email;
  const form = useForm<CheckoutValues>({
    resolver: zodResolver(createCheckoutSchema(countries)),
    mode: 'onTouched',
    defaultValues: useCheckoutDraftStore.getState().draft ?? {
      ...createEmptyAddress(countries),
      email: '',
      savesAddress: false,
    },
  });
  const { subscribe, getValues, setValue } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => useCheckoutDraftStore.setState({ draft: { ...values } }),
      }),
    [subscribe],
  );

  useEffect(() => {
    if (accountEmail && !getValues('email')) setValue('email', accountEmail);
  }, [accountEmail, getValues, setValue]);

  return form;
}
