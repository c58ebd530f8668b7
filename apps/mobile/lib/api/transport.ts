import type { paths } from '@cranny/api-client';
import { onlineManager } from '@tanstack/react-query';
import createClient, { type Client } from 'openapi-fetch';

import { getServices } from '@/lib/services';

import { ApiError } from './errors';

export const REQUEST_TIMEOUT_MS = 30_000;

export type ApiResult = { data?: unknown; error?: unknown; response: Response };
export type ApiCall<Result extends ApiResult> = (api: Client<paths>) => Promise<Result>;
export type ApiData<Result extends ApiResult> = NonNullable<Result['data']>;

export function resolveApiUrl(path: string): string {
  return path.startsWith('/') ? `${getServices().apiUrl}${path}` : path;
}

export function getAuthorizationHeader(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/**
 * Runs a network operation with the request timeout and maps its failures to `ApiError`. A transfer
 * calls `restartTimeout` on progress, so that a slow one completes and a stalled one fails.
 */
export async function runWithTimeout<Result>(
  operation: (signal: AbortSignal, restartTimeout: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimeout() {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  }

  restartTimeout();
  try {
    return await operation(controller.signal, restartTimeout);
  } catch {
    if (controller.signal.aborted) throw new ApiError('timeout');
    throw new ApiError(onlineManager.isOnline() ? 'unreachable' : 'offline');
  } finally {
    clearTimeout(timer);
  }
}

/** Sends one request with an explicit token. Features use `callApi`, which supplies the session's. */
export async function sendRequest<Result extends ApiResult>(
  token: string | null,
  call: ApiCall<Result>,
): Promise<ApiData<Result>> {
  const { data, error, response } = await runWithTimeout((signal) =>
    call(
      createClient<paths>({
        baseUrl: getServices().apiUrl,
        headers: token === null ? {} : getAuthorizationHeader(token),
        signal,
      }),
    ),
  );
  if (!response.ok) throw ApiError.fromResponse(response.status, error);
  return data as ApiData<Result>;
}
