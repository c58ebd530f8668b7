import type { PestSummary } from '@cranny/api-client';

const TILT_DEGREES = 20;
const MAX_TILTED_SIZE_MM = 45;

/** Larger animals are drawn from the side, and stay level. */
export function getPlateTilt({ maxSizeMm }: Pick<PestSummary, 'maxSizeMm'>): number {
  return maxSizeMm <= MAX_TILTED_SIZE_MM ? TILT_DEGREES : 0;
}
