import { getDisplayedVerdict } from './verdict';

test.each([
  { verdict: 'harmless', needsDistance: false, expected: 'harmless' },
  { verdict: 'harmless', needsDistance: true, expected: 'leave_alone' },
  { verdict: 'act_today', needsDistance: true, expected: 'act_today' },
] as const)('$verdict with needsDistance=$needsDistance is $expected', ({ expected, ...pest }) => {
  expect(getDisplayedVerdict(pest)).toBe(expected);
});
