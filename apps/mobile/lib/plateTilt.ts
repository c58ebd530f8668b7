import type { PestSummary } from '@cranny/api-client';

const MIN_SIDE_VIEW_SIZE_MM = 50;
const SMALL_SIDE_VIEW_IDS = ['cat-flea'];

/** Returns `degrees` for a plate drawn from above, and 0 for one drawn from the side. */
export function getPlateTilt(pest: Pick<PestSummary, 'id' | 'maxSizeMm'>, degrees = 20): number {
  const isSideView =
    pest.maxSizeMm >= MIN_SIDE_VIEW_SIZE_MM || SMALL_SIDE_VIEW_IDS.includes(pest.id);
  return isSideView ? 0 : degrees;
}
