import type { Conversation } from '@cranny/api-client';

import { useOutboxStore } from './store';

export type UnsentConversation = Pick<
  Conversation,
  'id' | 'title' | 'identification' | 'progress' | 'updatedAt'
>;

/** The conversations that exist only in the outbox, newest first. */
export function useUnsentConversations(storedConversations: Conversation[]): UnsentConversation[] {
  const entries = useOutboxStore((state) => state.entries);
  const listedIds = new Set(storedConversations.map(({ id }) => id));
  const conversations: UnsentConversation[] = [];
  for (const { conversationId: id, text, createdAt } of entries) {
    if (listedIds.has(id)) continue;
    listedIds.add(id);
    conversations.unshift({
      id,
      title: text,
      identification: null,
      progress: null,
      updatedAt: createdAt,
    });
  }
  return conversations;
}
