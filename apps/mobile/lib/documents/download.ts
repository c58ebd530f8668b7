import { resolveApiUrl, runWithTimeout } from '@/lib/api/transport';
import { getServices } from '@/lib/services';
import type { DownloadRequest } from '@/lib/services/types';

/** Downloads a file and resolves to its URI, or throws an `ApiError`. `url` may be an API path. */
export function downloadDocument({
  url,
  signal,
  onProgress,
  ...request
}: DownloadRequest): Promise<string> {
  return runWithTimeout((timeoutSignal, restartTimeout) =>
    getServices().documents.download({
      ...request,
      url: resolveApiUrl(url),
      signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
      onProgress(progress) {
        restartTimeout();
        onProgress?.(progress);
      },
    }),
  );
}
