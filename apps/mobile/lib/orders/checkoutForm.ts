import type { Address, SavedAddress, ShippingCountry } from '@cranny/api-client';
import { z } from 'zod';

import { compactPostcode, createAddressSchema, createEmailSchema } from '@/lib/addresses/schema';
import { createPersistedStore } from '@/lib/storage/persistedStore';

export type CheckoutValues = Address & { email: string; savesAddress: boolean };

export function createCheckoutSchema(countries: ShippingCountry[]) {
  return createAddressSchema(countries).safeExtend({
    email: createEmailSchema(),
    savesAddress: z.boolean(),
  });
}

/** What the user has typed at checkout. It also prefills the next order. */
export const useCheckoutDraftStore = createPersistedStore<{ draft: CheckoutValues | null }>({
  name: 'checkoutDraft',
  scope: 'user',
  version: 1,
  initialState: { draft: null },
});

export function selectAddress({ name, street, postcode, city, country }: Address): Address {
  return { name, street, postcode, city, country };
}

function getAddressKey({ name, street, postcode, city, country }: Address): string {
  return [name, street, compactPostcode(postcode), city, country]
    .map((text) => text.normalize('NFC').replace(/\s/g, ''))
    .join('\n');
}

/** The saved address that equals `address`, apart from the spacing that the server normalises. */
export function findSavedAddress(savedAddresses: SavedAddress[], address: Address) {
  return savedAddresses.find((saved) => getAddressKey(saved) === getAddressKey(address));
}
