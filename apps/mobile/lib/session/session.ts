import { create } from 'zustand';

import { sendRequest } from '@/lib/api/transport';
import { refetchAllQueries } from '@/lib/query/client';
import { getServices } from '@/lib/services';
import { getSettings } from '@/lib/settings';
import { createPersistedStore } from '@/lib/storage/persistedStore';

import { restoreGuestMerge, scheduleGuestMerge } from './guestMerge';
import { resetUserData } from './resetters';

const TOKEN_KEY = 'cranny.token';

const useTokenStore = create<{ token: string | null }>(() => ({ token: null }));

/** Reveals stored user data whose token is gone, as after restoring a backup on another phone. */
const useOwnerStore = createPersistedStore({
  name: 'session',
  scope: 'user',
  version: 1,
  initialState: { hasToken: false },
});

let pendingGuestToken: Promise<string> | null = null;

/** The bearer token, or null until the first contact with the server. It changes with the user. */
export function useToken(): string | null {
  return useTokenStore((state) => state.token);
}

export async function restoreSession(): Promise<void> {
  // A value that cannot be decrypted is equivalent to a missing one.
  const token = await getServices()
    .secureStorage.getItem(TOKEN_KEY)
    .catch(() => null);
  await restoreGuestMerge();
  if (token === null && useOwnerStore.getState().hasToken) await resetUserData();
  useTokenStore.setState({ token });
  useOwnerStore.setState({ hasToken: token !== null });
}

/** Returns the current token. Without one it creates a guest; concurrent calls share that request. */
export async function ensureToken(): Promise<string> {
  const { token } = useTokenStore.getState();
  if (token !== null) return token;
  pendingGuestToken ??= createGuest().finally(() => {
    pendingGuestToken = null;
  });
  return pendingGuestToken;
}

/**
 * Signs the guest in to the account of `token`, keeping the cart, drafts and outbox. The guest's
 * records are merged before the next request, so a lost response or a restart cannot strand them.
 */
export async function upgradeSession(token: string): Promise<void> {
  const guestToken = useTokenStore.getState().token;
  if (guestToken !== null) await scheduleGuestMerge(guestToken);
  await saveToken(token);
  refetchAllQueries();
}

/** Erases the current user's data, then continues under `token`, or as a new guest when null. */
export async function switchUser(token: string | null): Promise<void> {
  await resetUserData();
  await saveToken(token);
  refetchAllQueries();
}

/** Ends the session after the server rejected `token`, unless the user has changed since. */
export async function discardRejectedToken(token: string): Promise<void> {
  if (useTokenStore.getState().token === token) await switchUser(null);
}

async function createGuest(): Promise<string> {
  const { language, country } = getSettings();
  const { token } = await sendRequest(null, (api) =>
    api.POST('/auth/guest', { body: { locale: language, country } }),
  );
  await saveToken(token);
  return token;
}

async function saveToken(token: string | null): Promise<void> {
  const { secureStorage } = getServices();
  await (token === null
    ? secureStorage.removeItem(TOKEN_KEY)
    : secureStorage.setItem(TOKEN_KEY, token));
  useTokenStore.setState({ token });
  useOwnerStore.setState({ hasToken: token !== null });
}
