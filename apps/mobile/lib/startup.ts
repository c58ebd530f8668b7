import { Image } from 'expo-image';

import { refetchAllQueries } from '@/lib/query/client';
import { startConnectivityTracking } from '@/lib/query/connectivity';
import { startQueryPersistence } from '@/lib/query/persistence';
import { registerUserDataResetter } from '@/lib/session/resetters';
import { restoreSession } from '@/lib/session/session';
import { subscribeToSettings } from '@/lib/settings';
import { loadPersistedStores } from '@/lib/storage/persistedStore';

import '@/lib/i18n';

// The image cache holds the user's photos.
registerUserDataResetter(() => Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]));

let startup: Promise<void> | undefined;

/** Restores the local state that the first screen needs, once. It waits for no request. */
export function startApp(): Promise<void> {
  startup ??= restoreLocalState().catch((error: unknown) => {
    startup = undefined;
    throw error;
  });
  return startup;
}

async function restoreLocalState(): Promise<void> {
  await Promise.all([loadPersistedStores(), startQueryPersistence(), startConnectivityTracking()]);
  await restoreSession();
  subscribeToSettings(refetchAllQueries);
}
