import { useEffect, useMemo } from 'react';

import { listFigurePaths } from '@/lib/guides/html';
import { useArticlesQuery } from '@/lib/guides/queries';
import { usePestsQuery } from '@/lib/pests/queries';
import { useIsOnline } from '@/lib/query/connectivity';

import { removePicturesExcept, storePictures } from './pictureStore';

/** Lets the first screen load its own pictures before the downloads start. */
const START_DELAY_MS = 3_000;
const RETRY_DELAY_MS = 60_000;

/** Keeps the encyclopedia and the guides, with their pictures, on the phone. */
export function useOfflineContent(): void {
  const { data: pests } = usePestsQuery();
  const { data: articles } = useArticlesQuery();
  const isOnline = useIsOnline();
  const hasBothLists = pests !== undefined && articles !== undefined;
  const assetPaths = useMemo(
    () => [
      ...(pests ?? []).map(({ plateUrl }) => plateUrl),
      ...(articles ?? []).flatMap(({ coverUrl, bodyHtml }) => [
        coverUrl,
        ...listFigurePaths(bodyHtml),
      ]),
    ],
    [pests, articles],
  );

  useEffect(() => {
    if (!isOnline) return;
    const controller = new AbortController();
    let timer = setTimeout(syncPictures, START_DELAY_MS);

    async function syncPictures() {
      const isComplete = await storePictures(assetPaths, controller.signal);
      if (controller.signal.aborted) return;
      if (!isComplete) timer = setTimeout(syncPictures, RETRY_DELAY_MS);
      else if (hasBothLists) await removePicturesExcept(assetPaths);
    }

    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, [assetPaths, hasBothLists, isOnline]);
}
