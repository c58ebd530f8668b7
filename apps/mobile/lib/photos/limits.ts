export const MAX_PHOTO_COUNT = 3;
const MAX_PHOTO_EDGE_PX = 1600;
export const MAX_PHOTO_BYTES = 1_500_000;

/** Tried in order until the file is under `MAX_PHOTO_BYTES`. */
export const JPEG_QUALITIES = [0.85, 0.7, 0.5, 0.3];

type Size = { width: number; height: number };

/** Scales `size` down, never up, so that its longest edge is at most `MAX_PHOTO_EDGE_PX`. */
export function fitWithinMaxEdge({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
