import type { Address, ShippingCountry } from '@cranny/api-client';

/** The address without its name, on one line. */
export function formatAddress(address: Address, countries: ShippingCountry[] = []): string {
  const country = countries.find(({ code }) => code === address.country)?.name ?? address.country;
  return `${address.street}, ${address.postcode} ${address.city}, ${country}`;
}
