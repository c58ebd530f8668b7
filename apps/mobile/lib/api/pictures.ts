import { resolveApiUrl } from './transport';

/** The widths in pixels that the server renders: thumbnails, cards, and full width or zoom. */
export type PictureWidth = 192 | 512 | 1280;

export function getAssetUrl(path: string, width: PictureWidth): string {
  return `${resolveApiUrl(path)}?width=${width}`;
}
