import { useQuery } from '@tanstack/react-query';

import { getServices } from '@/lib/services';

/** The current URI of a pending file, or null when it is missing or `fileName` is null. */
export function usePendingFileUri(fileName: string | null): string | null | undefined {
  return useQuery({
    queryKey: ['pendingFiles', fileName],
    queryFn: () => (fileName === null ? null : getServices().pendingFiles.getUri(fileName)),
    staleTime: Infinity,
    gcTime: 60_000,
    networkMode: 'always',
    meta: { persist: false },
  }).data;
}
