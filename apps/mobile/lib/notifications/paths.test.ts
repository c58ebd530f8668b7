import { isRecordPath } from './paths';

const ID = '0b9f6f0e-3c1d-4f7a-9a55-6f2f6f0c1a10';

test.each([`/order/${ID}`, `/result/${ID}`, `/appointments?id=${ID}`])('accepts %s', (path) => {
  expect(isRecordPath(path)).toBe(true);
});

test.each(
  [
    `https://example.com/order/${ID}`,
    `//example.com/order/${ID}`,
    `/order/${ID}/../../account/delete`,
    '/account/delete',
    [`/order/${ID}`],
    undefined,
  ].map((path) => ({ path })),
)('rejects $path', ({ path }) => {
  expect(isRecordPath(path)).toBe(false);
});
