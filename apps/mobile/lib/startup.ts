import { focusManager } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { clearExports } from '@/lib/documents/exports';
import { loadStoredEbooks } from '@/lib/guides/ebooks';
import { loadStoredPictures } from '@/lib/offline/pictureStore';
import { refetchAllQueries } from '@/lib/query/client';
import { startConnectivityTracking } from '@/lib/query/connectivity';
import { startQueryPersistence } from '@/lib/query/persistence';
import { registerUserDataResetter } from '@/lib/session/resetters';
import { restoreSession } from '@/lib/session/session';
import { refreshDeviceSettings, subscribeToSettings } from '@/lib/settings';
import { loadPersistedStores } from '@/lib/storage/persistedStore';

import '@/lib/i18n';

// The image cache holds the user's photos.
registerUserDataResetter(() => Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]));
registerUserDataResetter(clearExports);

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
  // The app works without its downloaded files, so a failure here does not stop it.
  await Promise.allSettled([loadStoredPictures(), loadStoredEbooks(), clearExports()]);
  await restoreSession();
  subscribeToSettings(refetchAllQueries);
  focusManager.subscribe(refreshDeviceSettings);
}
