import { router } from 'expo-router';

import { seedEmptyConversation } from '@/lib/conversations/cache';
import { getDraft, getNewConversationId, updateDraft } from '@/lib/conversations/drafts';

export type ChatParams = {
  /** The input that opens with the screen. */
  input?: 'camera' | 'text' | 'voice';
  /** Prefills an empty composer. */
  text?: string;
};

/** Opens an empty chat. The server learns of the conversation with its first message. */
export function openNewChat({ input, text }: ChatParams = {}): void {
  const id = getNewConversationId();
  seedEmptyConversation(id);
  if (text && !getDraft(id).text) updateDraft(id, { text });
  router.push({ pathname: '/chat/[id]', params: input ? { id, input } : { id } });
}

/** Goes back, or to Home when a link or a notification opened the current screen. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
