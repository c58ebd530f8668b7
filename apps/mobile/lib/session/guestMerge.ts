import { isPermanentError } from '@/lib/api/errors';
import { sendRequest } from '@/lib/api/transport';
import { getServices } from '@/lib/services';

import { registerUserDataResetter } from './resetters';

const GUEST_TOKEN_KEY = 'cranny.unmergedGuestToken';

let unmergedGuestToken: string | null = null;
let runningMerge: Promise<void> | null = null;

export async function restoreGuestMerge(): Promise<void> {
  unmergedGuestToken = await getServices()
    .secureStorage.getItem(GUEST_TOKEN_KEY)
    .catch(() => null);
}

/** Keeps the guest's token until the server confirms the merge, also across restarts. */
export async function scheduleGuestMerge(guestToken: string): Promise<void> {
  await getServices().secureStorage.setItem(GUEST_TOKEN_KEY, guestToken);
  unmergedGuestToken = guestToken;
}

/** Moves the guest's records to the account, if that is still due. Every request waits for this. */
export async function completeGuestMerge(accountToken: string): Promise<void> {
  if (unmergedGuestToken === null || unmergedGuestToken === accountToken) return;
  runningMerge ??= mergeGuest(accountToken, unmergedGuestToken).finally(() => {
    runningMerge = null;
  });
  await runningMerge;
}

async function mergeGuest(accountToken: string, guestToken: string): Promise<void> {
  try {
    await sendRequest(accountToken, (api) => api.POST('/auth/merge', { body: { guestToken } }));
  } catch (error) {
    // A refusal means that the guest no longer exists.
    if (!isPermanentError(error)) throw error;
  }
  await clearGuestMerge();
}

async function clearGuestMerge(): Promise<void> {
  unmergedGuestToken = null;
  await getServices().secureStorage.removeItem(GUEST_TOKEN_KEY);
}

registerUserDataResetter(clearGuestMerge);
