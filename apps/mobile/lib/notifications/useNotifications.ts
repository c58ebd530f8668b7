import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useBackgroundRetry } from '@/lib/query/useBackgroundRetry';
import { getServices } from '@/lib/services';
import { registerUserDataResetter } from '@/lib/session/resetters';

import { syncDevice } from './deviceSync';
import { isRecordPath } from './paths';

registerUserDataResetter(() => getServices().notifications.dismissAll());

/** Keeps the push registration current, and opens the record of a tapped notification. */
export function useNotifications(): void {
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  useBackgroundRetry(syncDevice);
  useEffect(
    () =>
      getServices().notifications.subscribeToTaps((path) => {
        if (!isRecordPath(path)) return;
        // An open sheet would cover the record's screen.
        dismissSheets();
        router.navigate(path);
      }),
    [dismissSheets],
  );
}
