import type { PestSummary } from '@cranny/api-client';

const TILT_DEGREES = 20;
const MIN_SIDE_VIEW_SIZE_MM = 50;
const SMALL_SIDE_VIEW_IDS = ['cat-flea'];

type PlateSource = Pick<PestSummary, 'id' | 'category' | 'maxSizeMm' | 'plateUrl'>;

/** The `Picture` props of a pest's plate. A plate drawn from above is tilted. */
export function getPlateProps({ id, category, maxSizeMm, plateUrl }: PlateSource) {
  const isSideView = maxSizeMm >= MIN_SIDE_VIEW_SIZE_MM || SMALL_SIDE_VIEW_IDS.includes(id);
  return { url: plateUrl, tint: category, tilt: isSideView ? 0 : TILT_DEGREES };
}
