import type { Conversation } from '@cranny/api-client';
import { useEffect } from 'react';

import { getNewestCachedMessage } from '@/lib/conversations/cache';
import { getMessagesQueryOptions, useConversationsQuery } from '@/lib/conversations/queries';
import { useOrdersQuery } from '@/lib/orders/queries';
import { useResultsQuery } from '@/lib/plans/queries';
import { queryClient } from '@/lib/query/client';
import { useIsOnline } from '@/lib/query/connectivity';

const PREFETCHED_CONVERSATION_COUNT = 20;

type ConversationVersion = Pick<Conversation, 'id' | 'updatedAt'>;

/** `updatedAt` is the time of the newest message, so both times come from the server's clock. */
function isThreadCurrent({ id, updatedAt }: ConversationVersion): boolean {
  const newestMessage = getNewestCachedMessage(id);
  if (!newestMessage) return false;
  return Date.parse(newestMessage.createdAt) >= Date.parse(updatedAt);
}

/** Fetches the threads that are missing or outdated, one at a time. A failure ends the run. */
export async function prefetchMessages(
  conversations: ConversationVersion[],
  signal: AbortSignal,
): Promise<void> {
  for (const conversation of conversations.slice(0, PREFETCHED_CONVERSATION_COUNT)) {
    const options = { ...getMessagesQueryOptions(conversation.id), staleTime: 0 };
    // react-query joins a running fetch, whose response can predate the newest message.
    if (queryClient.isFetching({ queryKey: options.queryKey })) {
      await queryClient.prefetchInfiniteQuery(options);
    }
    if (signal.aborted) return;
    if (isThreadCurrent(conversation)) continue;
    await queryClient.prefetchInfiniteQuery(options);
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
