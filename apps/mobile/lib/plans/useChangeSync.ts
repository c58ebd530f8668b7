import { useEffect } from 'react';

import { useBackgroundRetry } from '@/lib/query/useBackgroundRetry';

import { useChangeQueueStore } from './changeQueue';
import { syncChanges } from './changeSync';

/** Sends each ticked step and count when it is queued, and retries what could not be sent. */
export function useChangeSync(): void {
  useBackgroundRetry(syncChanges);
  useEffect(
    () =>
      useChangeQueueStore.subscribe((state, previousState) => {
        if (state.changes.length > previousState.changes.length) void syncChanges();
      }),
    [],
  );
}
