import type { Address } from '@cranny/api-client';

import { ADDRESS, createCountry } from '@/tests/shop';

import { createAddressSchema, createEmailSchema, createEmptyAddress } from './schema';

function listInvalidFields(overrides: Partial<Address>) {
  const result = createAddressSchema([createCountry()]).safeParse({ ...ADDRESS, ...overrides });
  return result.error?.issues.map(({ path }) => path[0]) ?? [];
}

test.each(['Zoë O’Test-Müller', '李明', 'Ж', 'Dr. A. B. c/o C'])('accepts the name %s', (name) => {
  expect(listInvalidFields({ name })).toEqual([]);
});

test.each(['', '   ', '-', 'x'.repeat(121)])('rejects the name "%s"', (name) => {
  expect(listInvalidFields({ name })).toEqual(['name']);
});

test.each(['10115', ' 10 115 ', 'd-10115', '１０１１５'])(
  'accepts the postcode "%s"',
  (postcode) => {
    expect(listInvalidFields({ postcode })).toEqual([]);
  },
);

test.each(['', '1011', '101155', 'ABCDE'])('rejects the postcode "%s"', (postcode) => {
  expect(listInvalidFields({ postcode })).toEqual(['postcode']);
});

test('reports the postcode while other fields are still empty', () => {
  expect(listInvalidFields({ city: '', postcode: '1' })).toEqual(['city', 'postcode']);
});

test('rejects a country that the shop does not deliver to', () => {
  expect(listInvalidFields({ country: 'US' })).toEqual(['country']);
});

test('preselects no country when the shop does not deliver to the user’s', () => {
  expect(createEmptyAddress([createCountry({ code: 'AT' })]).country).toBe('');
});

test.each([
  [' buyer+tag@example.com ', true],
  ['käufer@müller.example', true],
  ['buyer@example', false],
  ['buyer example.com', false],
])('the e-mail address "%s" is valid: %s', (email, isValid) => {
  expect(createEmailSchema().safeParse(email).success).toBe(isValid);
});
