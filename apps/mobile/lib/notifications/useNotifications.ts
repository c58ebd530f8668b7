import { router } from 'expo-router';
import { useEffect } from 'react';

import { useBackgroundRetry } from '@/lib/query/useBackgroundRetry';
import { getServices } from '@/lib/services';
import { registerUserDataResetter } from '@/lib/session/resetters';

import { syncDevice } from './deviceSync';
import { isRecordPath } from './paths';

registerUserDataResetter(() => getServices().notifications.dismissAll());

function openRecord(path: unknown): void {
  if (isRecordPath(path)) router.navigate(path);
}

/** Keeps the push registration current, and opens the record of a tapped notification. */
export function useNotifications(): void {
  useBackgroundRetry(syncDevice);
  useEffect(() => getServices().notifications.subscribeToTaps(openRecord), []);
}
