import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ConversationRow } from '@/components/chat/ConversationRow';
import { ListCard, Section } from '@/components/ui';
import { useConversationsQuery } from '@/lib/conversations/queries';

const RECENT_COUNT = 3;

export function RecentConversations() {
  const { t } = useTranslation(['home', 'common']);
  const { data: conversations = [] } = useConversationsQuery();
  if (conversations.length === 0) return null;
  return (
    <Section
      title={t('recent')}
      action={{ label: t('common:seeAll'), onPress: () => router.navigate('/history') }}
    >
      <ListCard>
        {conversations.slice(0, RECENT_COUNT).map((conversation) => (
          <ConversationRow key={conversation.id} conversation={conversation} />
        ))}
      </ListCard>
    </Section>
  );
}
