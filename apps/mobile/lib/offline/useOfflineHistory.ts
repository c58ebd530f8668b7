import type { Conversation } from '@cranny/api-client';
import { useEffect } from 'react';

import { getMessagesQueryOptions, useConversationsQuery } from '@/lib/conversations/queries';
import { useOrdersQuery } from '@/lib/orders/queries';
import { useResultsQuery } from '@/lib/plans/queries';
import { queryClient } from '@/lib/query/client';
import { useIsOnline } from '@/lib/query/connectivity';

const PREFETCHED_CONVERSATION_COUNT = 20;

/** Fetches the threads that are missing or outdated, one at a time. A failure ends the run. */
export async function prefetchMessages(
  conversations: Pick<Conversation, 'id' | 'updatedAt'>[],
  signal: AbortSignal,
): Promise<void> {
  for (const { id, updatedAt } of conversations.slice(0, PREFETCHED_CONVERSATION_COUNT)) {
    if (signal.aborted) return;
    const options = getMessagesQueryOptions(id);
    const fetchedAt = queryClient.getQueryState(options.queryKey)?.dataUpdatedAt ?? 0;
    if (fetchedAt >= Date.parse(updatedAt)) continue;
    await queryClient.prefetchInfiniteQuery({ ...options, staleTime: 0 });
    if (queryClient.getQueryState(options.queryKey)?.status !== 'success') return;
  }
}

/** Keeps the recent history in the persisted cache. Results and orders open from their lists. */
export function useOfflineHistory(): void {
  const { data: conversations } = useConversationsQuery();
  useResultsQuery();
  useOrdersQuery();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline || !conversations) return;
    const controller = new AbortController();
    void prefetchMessages(conversations, controller.signal);
    return () => controller.abort();
  }, [conversations, isOnline]);
}
