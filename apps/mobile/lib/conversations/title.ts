import type { Conversation } from '@cranny/api-client';

import { i18n } from '@/lib/i18n';

/** The identified species, or else the first message. */
export function getConversationTitle({
  title,
  identification,
}: Pick<Conversation, 'title' | 'identification'>): string {
  return identification?.pest.name ?? (title || i18n.t('home:conversation.untitled'));
}
