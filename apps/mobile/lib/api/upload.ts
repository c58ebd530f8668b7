import type { paths } from '@cranny/api-client';

import { getServices } from '@/lib/services';
import type { UploadRequest } from '@/lib/services/types';

import { runWithToken } from './client';
import { ApiError } from './errors';
import { getAuthorizationHeader, resolveApiUrl, runWithTimeout } from './transport';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Posts a local file as the current user. Resolves to the response body or throws an `ApiError`. */
export function uploadFile<Body>(
  path: keyof paths,
  { onProgress, ...file }: Pick<UploadRequest, 'fileUri' | 'mimeType' | 'onProgress'>,
): Promise<Body> {
  return runWithToken(async (token) => {
    const { status, body } = await runWithTimeout((signal, restartTimeout) =>
      getServices().uploader.upload({
        ...file,
        url: resolveApiUrl(path),
        headers: getAuthorizationHeader(token),
        signal,
        onProgress(fraction) {
          restartTimeout();
          onProgress?.(fraction);
        },
      }),
    );
    const json = parseJson(body);
    if (status >= 300 || json === undefined) throw ApiError.fromResponse(status, json);
    return json as Body;
  });
}
