import { runWithToken } from '@/lib/api/client';
import { hasErrorCode } from '@/lib/api/errors';
import { sendRequest } from '@/lib/api/transport';
import { queryClient } from '@/lib/query/client';
import { discardRejectedToken, upgradeSession } from '@/lib/session/session';
import { getSettings } from '@/lib/settings';

import { accountKeys } from './queries';

export async function requestCode(email: string): Promise<void> {
  const body = { email, locale: getSettings().language };
  await sendRequest(null, (api) => api.POST('/auth/code', { body }));
}

/** Signs in, or creates the account. The guest's records follow before the next request. */
export async function signIn({ email, code }: { email: string; code: string }): Promise<void> {
  const { language: locale, country } = getSettings();
  const { token, user } = await sendRequest(null, (api) =>
    api.POST('/auth/verify', { body: { email, code, locale, country } }),
  );
  await upgradeSession(token);
  queryClient.setQueryData(accountKeys.user, user);
}

export function signOut(): Promise<void> {
  return endSession((token) => sendRequest(token, (api) => api.POST('/auth/sign-out')));
}

export function deleteAccount(): Promise<void> {
  return endSession((token) => sendRequest(token, (api) => api.DELETE('/account')));
}

/** Erases the user's data on the phone once `revokeToken` has succeeded on the server. */
async function endSession(revokeToken: (token: string) => Promise<unknown>): Promise<void> {
  try {
    await runWithToken(async (token) => {
      await revokeToken(token);
      await discardRejectedToken(token);
    });
  } catch (error) {
    // An earlier attempt succeeded and its response was lost. `runWithToken` has erased the data.
    if (!hasErrorCode(error, 'unauthorized')) throw error;
  }
}
