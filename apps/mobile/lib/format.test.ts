import { formatMoney, formatPercent, formatRelativeDay } from './format';
import { updateSettings } from './settings';

beforeEach(() => updateSettings({ language: 'en' }));

test.each([
  ['en', '€39.96'],
  ['de', '39,96\u00a0€'],
] as const)('3996 cents in language %s read %s', (language, expected) => {
  updateSettings({ language });
  expect(formatMoney(3996)).toBe(expected);
});

test.each([
  [0.499, '49%'],
  [0.57, '57%'],
  [0.799, '79%'],
  [0.8, '80%'],
])('a confidence of %f reads %s', (fraction, expected) => {
  expect(formatPercent(fraction)).toBe(expected);
});

test.each([
  ['2027-03-01T00:05:00', 'Today'],
  ['2027-02-28T23:55:00', 'Yesterday'],
  ['2027-02-27T12:00:00', '27 Feb 2027'],
])('on 1 March, %s reads %s', (isoDate, expected) => {
  expect(formatRelativeDay(isoDate, new Date('2027-03-01T09:00:00'))).toBe(expected);
});
