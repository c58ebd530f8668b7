import type { Address, ShippingCountry } from '@cranny/api-client';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddressFields } from '@/components/checkout/AddressFields';
import { FormSkeleton, QueryState, Screen, ScreenScroll, StackHeader } from '@/components/ui';
import { useAddressesQuery, useSaveAddressMutation } from '@/lib/addresses/queries';
import { createAddressSchema, createEmptyAddress } from '@/lib/addresses/schema';
import { useShippingQuery } from '@/lib/shop/queries';

import { SaveBar } from '../SaveBar';

/** Edits the address `id`, or creates it when the user has none with that id. */
export function AddressScreen() {
  const { t } = useTranslation('account');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: addresses } = useAddressesQuery();
  const [savedAddress] = useState(addresses?.find((address) => address.id === id));
  return (
    <Screen>
      <StackHeader title={t(savedAddress ? 'addresses.edit' : 'addresses.new')} />
      <QueryState query={useShippingQuery()} skeleton={<FormSkeleton fieldCount={4} />}>
        {({ countries }) => (
          <AddressForm
            id={id}
            initialAddress={savedAddress ?? createEmptyAddress(countries)}
            countries={countries}
          />
        )}
      </QueryState>
    </Screen>
  );
}

type AddressFormProps = { id: string; initialAddress: Address; countries: ShippingCountry[] };

function AddressForm({ id, initialAddress, countries }: AddressFormProps) {
  const mutation = useSaveAddressMutation();
  const form = useForm({
    resolver: zodResolver(createAddressSchema(countries)),
    defaultValues: initialAddress,
    mode: 'onTouched',
  });
  const saveAddress = form.handleSubmit((address) => mutation.mutate({ ...address, id }));
  return (
    <FormProvider {...form}>
      <ScreenScroll>
        <AddressFields countries={countries} onSubmitEditing={() => saveAddress()} />
      </ScreenScroll>
      <SaveBar isDirty={form.formState.isDirty} mutation={mutation} onSave={saveAddress} />
    </FormProvider>
  );
}
