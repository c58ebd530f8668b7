import { hyphenateName } from './hyphenation';

test('marks the parts of a long compound', () => {
  expect(hyphenateName('Lebensmittelmottenlarve')).toBe('Lebensmittel\u00admotten\u00adlarve');
});

test('leaves short words whole', () => {
  expect(hyphenateName('Schwarze Wegameise')).toBe('Schwarze Wegameise');
});

test('marks the parts of a product name', () => {
  expect(hyphenateName('Silberfischfallen')).toBe('Silberfisch\u00adfallen');
});
