import type { Conversation, Message, Turn } from '@cranny/api-client';

import { queryClient } from '@/lib/query/client';
import type { PagedData } from '@/lib/query/paging';

export const conversationKeys = {
  all: ['conversations'] as const,
  list: ['conversations', 'list'] as const,
  allMessages: ['conversations', 'messages'] as const,
  messages: (conversationId: string) => ['conversations', 'messages', conversationId] as const,
};

/** The prefix of every query of identifications and plans, which change with their conversation. */
export const IDENTIFICATIONS_KEY = ['identifications'] as const;

/** Records that a conversation has no messages, so that opening it needs no request. */
export function seedEmptyConversation(conversationId: string): void {
  queryClient.setQueryData<PagedData<Message>>(conversationKeys.messages(conversationId), {
    pages: [{ items: [], nextCursor: null }],
    pageParams: [undefined],
  });
}

export function getNewestCachedMessage(conversationId: string): Message | undefined {
  const queryKey = conversationKeys.messages(conversationId);
  return queryClient.getQueryData<PagedData<Message>>(queryKey)?.pages[0]?.items[0];
}

/** Adds a user's message and the advisor's replies to the cached thread. */
export async function addTurnToCache({ userMessage, messages }: Turn): Promise<void> {
  const queryKey = conversationKeys.messages(userMessage.conversationId);
  // A fetch that started before the turn would overwrite it.
  await queryClient.cancelQueries({ queryKey });
  const newMessages = [userMessage, ...messages].reverse();
  const newIds = new Set(newMessages.map(({ id }) => id));
  queryClient.setQueryData<PagedData<Message>>(queryKey, (data) => ({
    pageParams: data?.pageParams ?? [undefined],
    pages: (data?.pages ?? [{ items: [], nextCursor: null }]).map((page, index) => {
      const otherMessages = page.items.filter(({ id }) => !newIds.has(id));
      return { ...page, items: index === 0 ? [...newMessages, ...otherMessages] : otherMessages };
    }),
  }));
  // The refetch brings what the turn changed in earlier messages, such as a superseded result.
  void queryClient.invalidateQueries({ queryKey });
  void queryClient.invalidateQueries({ queryKey: conversationKeys.list });
  void queryClient.invalidateQueries({ queryKey: IDENTIFICATIONS_KEY });
}

export function removeConversationFromCache(conversationId: string): void {
  queryClient.removeQueries({ queryKey: conversationKeys.messages(conversationId) });
  queryClient.setQueryData<PagedData<Conversation>>(
    conversationKeys.list,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.filter(({ id }) => id !== conversationId),
        })),
      },
  );
  queryClient.removeQueries({
    queryKey: IDENTIFICATIONS_KEY,
    predicate: ({ state }) =>
      (state.data as { conversationId?: string } | undefined)?.conversationId === conversationId,
  });
  void queryClient.invalidateQueries({ queryKey: conversationKeys.list });
  void queryClient.invalidateQueries({ queryKey: IDENTIFICATIONS_KEY });
}
