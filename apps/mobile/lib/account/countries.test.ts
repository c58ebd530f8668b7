import { searchCountries } from './countries';

test('the user’s country comes first', () => {
  expect(searchCountries('', { language: 'en', country: 'CH' })[0]?.name).toBe('Switzerland');
});

test.each([
  { searchText: ' OSTERR', language: 'de', code: 'AT' },
  { searchText: 'great britain', language: 'en', code: 'GB' },
] as const)('"$searchText" finds $code', ({ searchText, language, code }) => {
  expect(searchCountries(searchText, { language, country: 'DE' })).toMatchObject([{ code }]);
});
