import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { callApi } from '@/lib/api/client';
import { useIsOnline } from '@/lib/query/connectivity';
import { useBackgroundRetry } from '@/lib/query/useBackgroundRetry';
import { ensureToken, useToken } from '@/lib/session/session';

import { applyChange, refetchMissedChanges } from './changes';
import { openConnection } from './connection';

/** Obtains the socket's token when the server was unreachable at the first start. */
async function tryCreateSession(): Promise<void> {
  await Promise.allSettled([ensureToken()]);
}

/** `callApi` ends the session if the token was revoked, as by a deletion on another phone. */
function verifySession(): void {
  void Promise.allSettled([callApi((api) => api.GET('/account'))]);
}

/** Follows the user's records while the app is online and in the foreground. */
export function useLiveUpdates(): void {
  const token = useToken();
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  useBackgroundRetry(tryCreateSession);

  useEffect(() => {
    if (token === null || !isOnline || !isInForeground) return;
    return openConnection(token, {
      onConnect: refetchMissedChanges,
      onChange: applyChange,
      onRefusal: verifySession,
    });
  }, [token, isOnline, isInForeground]);
}
