import type { PestSummary } from '@cranny/api-client';

import { formatNumber } from '@/lib/format';

type SizeRange = Pick<PestSummary, 'minSizeMm' | 'maxSizeMm'>;

const CENTIMETRE_THRESHOLD_MM = 50;

/** Phones have about 160 points to the inch. */
const LIFE_SIZE_POINTS_PER_MM = 160 / 25.4;

const REFERENCE_OBJECTS = {
  rice: { name: 'rice', lengthMm: 6 },
  match: { name: 'match', lengthMm: 45 },
  pencil: { name: 'pencil', lengthMm: 175 },
} as const;

export type ReferenceObject = (typeof REFERENCE_OBJECTS)[keyof typeof REFERENCE_OBJECTS];

export function formatSizeRange({ minSizeMm, maxSizeMm }: SizeRange): string {
  const [divisor, unit] = maxSizeMm >= CENTIMETRE_THRESHOLD_MM ? [10, 'cm'] : [1, 'mm'];
  const bounds = new Set([minSizeMm, maxSizeMm].map((size) => formatNumber(size / divisor)));
  return `${[...bounds].join('–')}\u00a0${unit}`;
}

export function getReferenceObject({ maxSizeMm }: SizeRange): ReferenceObject {
  if (maxSizeMm <= 15) return REFERENCE_OBJECTS.rice;
  return maxSizeMm <= 90 ? REFERENCE_OBJECTS.match : REFERENCE_OBJECTS.pencil;
}

/** Life size if the animal and its reference object fit into `width` points, else what fits. */
export function calculateScale(size: SizeRange, width: number) {
  const lengthMm = Math.max(size.maxSizeMm, getReferenceObject(size).lengthMm);
  const isLifeSize = lengthMm * LIFE_SIZE_POINTS_PER_MM <= width;
  return { isLifeSize, pointsPerMm: isLifeSize ? LIFE_SIZE_POINTS_PER_MM : width / lengthMm };
}
