import { calculateScale, formatSizeRange } from './size';

test.each([
  [4, 7, '4–7\u00a0mm'],
  [0.3, 0.3, '0.3\u00a0mm'],
  [65, 100, '6.5–10\u00a0cm'],
])('formats %d to %d mm as %s', (minSizeMm, maxSizeMm, expected) => {
  expect(formatSizeRange({ minSizeMm, maxSizeMm })).toBe(expected);
});

test('draws an animal that fits at 160 points to the inch', () => {
  const scale = calculateScale({ minSizeMm: 4, maxSizeMm: 7 }, 300);
  expect(scale).toEqual({ isLifeSize: true, pointsPerMm: expect.closeTo(6.3) });
});

test('reduces the scale until a large animal fits', () => {
  const scale = calculateScale({ minSizeMm: 400, maxSizeMm: 600 }, 300);
  expect(scale).toEqual({ isLifeSize: false, pointsPerMm: 0.5 });
});

test('reduces the scale when the reference object is what does not fit', () => {
  const scale = calculateScale({ minSizeMm: 18, maxSizeMm: 20 }, 225);
  expect(scale).toEqual({ isLifeSize: false, pointsPerMm: 5 });
});
