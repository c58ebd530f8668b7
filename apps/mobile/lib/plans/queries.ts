import type { Result, Schemas } from '@cranny/api-client';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import { addTurnToCache } from '@/lib/conversations/cache';
import { flattenPages, pagingOptions } from '@/lib/query/paging';

import { findCachedResult, resultKeys } from './cache';

function fetchResults(query: { cursor?: string; openOnly?: boolean }) {
  return callApi((api) => api.GET('/identifications', { params: { query } }));
}

async function fetchOpenResults(): Promise<Result[]> {
  const results: Result[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchResults({ cursor, openOnly: true });
    results.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return results;
}

/** The latest identification of each plan, newest first. */
export function useResultsQuery() {
  return useInfiniteQuery({
    ...pagingOptions,
    queryKey: resultKeys.list,
    queryFn: ({ pageParam: cursor }) => fetchResults({ cursor }),
    select: flattenPages,
  });
}

// A cached plan can have closed since the list was fetched.
function selectOpenResults(results: Result[]): Result[] {
  return results.filter(({ plan }) => plan.isOpen);
}

/** Every current result with work left, newest first. */
export function useOpenResultsQuery() {
  return useQuery({
    queryKey: resultKeys.open,
    queryFn: fetchOpenResults,
    select: selectOpenResults,
    // Reminders follow this list, so each launch and each return to the foreground refreshes it.
    staleTime: 0,
  });
}

export function useResultQuery(id: string) {
  return useQuery({
    queryKey: resultKeys.detail(id),
    queryFn: () =>
      callApi((api) =>
        api.GET('/identifications/{identification_id}', {
          params: { path: { identification_id: id } },
        }),
      ),
    initialData: () => findCachedResult(id),
    // Stock, the household and other phones change a plan, so it is fetched whenever it opens.
    staleTime: 0,
  });
}

export function useCorrectionMutation(identificationId: string) {
  return useMutation({
    mutationFn: (body: Schemas['CorrectionIn']) =>
      callApi((api) =>
        api.POST('/identifications/{identification_id}/corrections', {
          params: { path: { identification_id: identificationId } },
          body,
        }),
      ),
    onSuccess: addTurnToCache,
  });
}
