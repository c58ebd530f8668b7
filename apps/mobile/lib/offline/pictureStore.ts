import { create } from 'zustand';

import { getAssetUrl } from '@/lib/api/pictures';
import { downloadDocument } from '@/lib/documents/download';
import { getServices } from '@/lib/services';

// These pictures are files of the app's own: the system may empty the image cache, and the
// reader's web view cannot use it.

export const STORED_PICTURE_WIDTH = 512;

const CONCURRENT_DOWNLOAD_COUNT = 2;
const MAX_FAILURE_COUNT = 4;

/** The URI of each stored picture, by file name. */
const usePictureUris = create<Record<string, string>>(() => ({}));

/** An asset's path changes with its content, so a stored file is never out of date. */
function getFileName(assetPath: string): string {
  return `${assetPath.replace('/assets/', '')}.webp`;
}

export function getStoredPictureUri(assetPath: string): string | undefined {
  return usePictureUris.getState()[getFileName(assetPath)];
}

export function useStoredPictureUri(assetPath: string | null | undefined): string | undefined {
  return usePictureUris((uris) => (assetPath ? uris[getFileName(assetPath)] : undefined));
}

export async function loadStoredPictures(): Promise<void> {
  usePictureUris.setState(await getServices().documents.list('pictures'), true);
}

/** Downloads the pictures that are not stored yet, in order. Resolves to whether all are stored. */
export async function storePictures(assetPaths: string[], signal: AbortSignal): Promise<boolean> {
  const pendingPaths = [...new Set(assetPaths)].filter((path) => !getStoredPictureUri(path));
  let failureCount = 0;

  async function downloadPendingPictures(): Promise<void> {
    while (!signal.aborted && failureCount < MAX_FAILURE_COUNT) {
      const path = pendingPaths.shift();
      if (path === undefined) return;
      const name = getFileName(path);
      const url = getAssetUrl(path, STORED_PICTURE_WIDTH);
      try {
        const uri = await downloadDocument({ url, directory: 'pictures', name, signal });
        usePictureUris.setState({ [name]: uri });
      } catch {
        failureCount += 1;
      }
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, downloadPendingPictures));
  return assetPaths.every(getStoredPictureUri);
}

export async function removePicturesExcept(assetPaths: string[]): Promise<void> {
  const usedNames = new Set(assetPaths.map(getFileName));
  const entries = Object.entries(usePictureUris.getState());
  const unusedNames = entries.map(([name]) => name).filter((name) => !usedNames.has(name));
  if (unusedNames.length === 0) return;
  usePictureUris.setState(
    Object.fromEntries(entries.filter(([name]) => usedNames.has(name))),
    true,
  );
  await Promise.all(unusedNames.map((name) => getServices().documents.remove('pictures', name)));
}
