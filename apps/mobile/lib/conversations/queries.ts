import type { Message } from '@cranny/api-client';
import { infiniteQueryOptions, useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import { hasErrorCode } from '@/lib/api/errors';
import { discardConversationEntries } from '@/lib/outbox/delivery';
import { getConversationEntries } from '@/lib/outbox/store';
import { flattenPages, pagingOptions, type Page } from '@/lib/query/paging';

import { conversationKeys, removeConversationFromCache } from './cache';
import { discardDraft } from './drafts';

/** The user's conversations, most recently updated first. */
export function useConversationsQuery() {
  return useInfiniteQuery({
    ...pagingOptions,
    queryKey: conversationKeys.list,
    queryFn: ({ pageParam: cursor }) =>
      callApi((api) => api.GET('/conversations', { params: { query: { cursor } } })),
    select: flattenPages,
  });
}

async function fetchMessages(conversationId: string, cursor?: string): Promise<Page<Message>> {
  try {
    return await callApi((api) =>
      api.GET('/conversations/{conversation_id}/messages', {
        params: { path: { conversation_id: conversationId }, query: { cursor } },
      }),
    );
  } catch (error) {
    // The server learns of a conversation with its first message.
    if (hasErrorCode(error, 'not_found')) return { items: [], nextCursor: null };
    throw error;
  }
}

export function getMessagesQueryOptions(conversationId: string) {
  return infiniteQueryOptions({
    ...pagingOptions,
    queryKey: conversationKeys.messages(conversationId),
    queryFn: ({ pageParam }) => fetchMessages(conversationId, pageParam),
  });
}

/** A conversation's messages, newest first. */
export function useMessagesQuery(conversationId: string) {
  return useInfiniteQuery({ ...getMessagesQueryOptions(conversationId), select: flattenPages });
}

async function deleteOnServer(conversationId: string): Promise<void> {
  try {
    await callApi((api) =>
      api.DELETE('/conversations/{conversation_id}', {
        params: { path: { conversation_id: conversationId } },
      }),
    );
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
}

/** Deletes a conversation with its draft and unsent messages. If the server fails, they stay. */
export async function deleteConversation(conversationId: string): Promise<void> {
  const hasUnsentMessages = getConversationEntries(conversationId).length > 0;
  await deleteOnServer(conversationId);
  if (hasUnsentMessages) {
    await discardConversationEntries(conversationId);
    // A delivery that was in flight can have created the conversation again.
    await deleteOnServer(conversationId);
  }
  await discardDraft(conversationId);
  removeConversationFromCache(conversationId);
}

export function useDeleteConversationMutation() {
  return useMutation({ mutationFn: deleteConversation });
}
