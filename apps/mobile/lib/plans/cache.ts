import type { Message, Plan, Result } from '@cranny/api-client';
import { notifyManager } from '@tanstack/react-query';

import { conversationKeys, IDENTIFICATIONS_KEY } from '@/lib/conversations/cache';
import { queryClient } from '@/lib/query/client';
import { flattenPages, type PagedData } from '@/lib/query/paging';

export const resultKeys = {
  list: [...IDENTIFICATIONS_KEY, 'list'] as const,
  open: [...IDENTIFICATIONS_KEY, 'open'] as const,
  details: [...IDENTIFICATIONS_KEY, 'detail'] as const,
  detail: (id: string) => [...IDENTIFICATIONS_KEY, 'detail', id] as const,
};

/** Finds a result that a list or a chat has loaded, so that it opens without a request. */
export function findCachedResult(id: string): Result | undefined {
  const openResults = queryClient.getQueryData<Result[]>(resultKeys.open) ?? [];
  const list = queryClient.getQueryData<PagedData<Result>>(resultKeys.list);
  const listedResults = [...openResults, ...(list ? flattenPages(list) : [])];
  return listedResults.find((result) => result.id === id) ?? findResultInMessages(id);
}

function findResultInMessages(id: string): Result | undefined {
  const messages = queryClient
    .getQueriesData<PagedData<Message>>({ queryKey: conversationKeys.allMessages })
    .flatMap(([, data]) => (data ? flattenPages(data) : []));
  const identification = messages.find((item) => item.identification?.id === id)?.identification;
  const plan = messages.find((item) => item.plan?.identificationId === id)?.plan;
  return identification && plan ? { ...identification, plan } : undefined;
}

/**
 * Replaces `plan` in every cached result that has it. Resolves once the screens have been notified,
 * so that removing the queued change afterwards does not show the old plan for a frame.
 */
export async function updatePlanInCache(plan: Plan): Promise<void> {
  const replacePlan = (result: Result) =>
    result.plan.id === plan.id ? { ...result, plan } : result;

  // A fetch that started before the change would overwrite it.
  await queryClient.cancelQueries({ queryKey: IDENTIFICATIONS_KEY });
  queryClient.setQueriesData<Result>({ queryKey: resultKeys.details }, (result) =>
    result?.plan.id === plan.id ? replacePlan(result) : undefined,
  );
  queryClient.setQueryData<Result[]>(resultKeys.open, (results) => results?.map(replacePlan));
  queryClient.setQueryData<PagedData<Result>>(
    resultKeys.list,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: page.items.map(replacePlan) })),
      },
  );
  void queryClient.invalidateQueries({ queryKey: IDENTIFICATIONS_KEY });
  void queryClient.invalidateQueries({ queryKey: conversationKeys.list });
  await new Promise<void>((resolve) => notifyManager.schedule(resolve));
}

/** Also refetches the results that no screen shows, so that none opens offline with old warnings. */
export function refetchAllResults(): void {
  void queryClient.invalidateQueries({ queryKey: IDENTIFICATIONS_KEY, refetchType: 'all' });
  void queryClient.invalidateQueries({ queryKey: conversationKeys.allMessages });
}
