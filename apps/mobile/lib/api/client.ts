import { completeGuestMerge } from '@/lib/session/guestMerge';
import { discardRejectedToken, ensureToken } from '@/lib/session/session';
import { syncSettings } from '@/lib/session/settingsSync';

import { ApiError } from './errors';
import { sendRequest, type ApiCall, type ApiData, type ApiResult } from './transport';

/**
 * Calls the API as the current user. Resolves to the response body or throws an `ApiError`.
 *
 * @example callApi((api) => api.GET('/pests'))
 */
export function callApi<Result extends ApiResult>(call: ApiCall<Result>): Promise<ApiData<Result>> {
  return runWithToken((token) => sendRequest(token, call));
}

/** Runs `operation` with the session's token, and ends the session if the server revoked it. */
export async function runWithToken<Result>(
  operation: (token: string) => Promise<Result>,
): Promise<Result> {
  const token = await ensureToken();
  try {
    await completeGuestMerge(token);
    await syncSettings(token);
    return await operation(token);
  } catch (error) {
    if (error instanceof ApiError && error.code === 'unauthorized') {
      await discardRejectedToken(token);
    }
    throw error;
  }
}
