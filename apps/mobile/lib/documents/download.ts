import { onlineManager } from '@tanstack/react-query';

import { ApiError } from '@/lib/api/errors';
import { REQUEST_TIMEOUT_MS, resolveApiUrl } from '@/lib/api/transport';
import { getServices } from '@/lib/services';
import type { DownloadRequest } from '@/lib/services/types';

/**
 * Downloads a file and resolves to its URI, or throws an `ApiError`. `url` may be an API path.
 * The timeout restarts with each chunk, so a slow download completes and a stalled one fails.
 */
export async function downloadDocument({
  url,
  signal,
  onProgress,
  ...request
}: DownloadRequest): Promise<string> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  signal?.addEventListener('abort', abort);
  let timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
  try {
    return await getServices().documents.download({
      ...request,
      url: resolveApiUrl(url),
      signal: controller.signal,
      onProgress(progress) {
        clearTimeout(timer);
        timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
        onProgress?.(progress);
      },
    });
  } catch {
    if (!onlineManager.isOnline()) throw new ApiError('offline');
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
