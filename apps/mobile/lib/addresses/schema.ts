import type { Address, ShippingCountry } from '@cranny/api-client';
import { z } from 'zod';

import { i18n } from '@/lib/i18n';
import { getSettings } from '@/lib/settings';

// The schemas are built on demand, so that their messages are in the current language.

const MAX_LINE_LENGTH = 120;

/** Any script and any punctuation are accepted. */
export function createLineSchema(field: 'name' | 'street' | 'city') {
  return z
    .string()
    .trim()
    .regex(/[\p{L}\p{N}]/u, i18n.t(`checkout:errors.${field}`))
    .max(MAX_LINE_LENGTH, i18n.t('checkout:errors.tooLong', { count: MAX_LINE_LENGTH }));
}

export function createEmailSchema() {
  const error = i18n.t('checkout:errors.email');
  return z
    .string()
    .trim()
    .pipe(z.email({ pattern: z.regexes.unicodeEmail, error }).regex(/@.+\.[^.]{2,}$/, error));
}

export function compactPostcode(postcode: string): string {
  return postcode.normalize('NFKC').toUpperCase().replace(/\s/g, '');
}

/** `countries` and their postcode patterns come from `GET /shipping`. */
export function createAddressSchema(countries: ShippingCountry[]) {
  const findCountry = (code: string) => countries.find((country) => country.code === code);
  return z
    .object({
      name: createLineSchema('name'),
      street: createLineSchema('street'),
      postcode: z.string().trim(),
      city: createLineSchema('city'),
      country: z.string().refine(findCountry, i18n.t('checkout:errors.country')),
    })
    .superRefine((address, context) => {
      const country = findCountry(address.country);
      if (!country || new RegExp(country.postcodePattern).test(compactPostcode(address.postcode))) {
        return;
      }
      const message = i18n.t('checkout:errors.postcode', { example: country.postcodeExample });
      context.addIssue({ code: 'custom', path: ['postcode'], message });
    });
}

/** A blank address in the user's country, if the shop delivers there. */
export function createEmptyAddress(countries: ShippingCountry[]): Address {
  const country = countries.find(({ code }) => code === getSettings().country)?.code ?? '';
  return { name: '', street: '', postcode: '', city: '', country };
}
