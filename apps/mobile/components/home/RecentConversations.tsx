import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ConversationRow } from '@/components/chat/ConversationRow';
import { Suggestions } from '@/components/chat/Suggestions';
import { ErrorNotice, ListCard, ListSkeleton, LoadingRegion, Section } from '@/components/ui';
import { useConversationsQuery } from '@/lib/conversations/queries';
import { openNewChat } from '@/lib/navigation';
import { useUnsentConversations } from '@/lib/outbox/useUnsentConversations';

const RECENT_COUNT = 3;

/** The last conversations. Until there is one, it suggests how to start. */
export function RecentConversations() {
  const { t } = useTranslation(['home', 'common']);
  const { data: storedConversations = [], isLoading, error, refetch } = useConversationsQuery();
  const unsentConversations = useUnsentConversations(storedConversations);
  const conversations = [...unsentConversations, ...storedConversations].slice(0, RECENT_COUNT);

  if (conversations.length > 0) {
    return (
      <Section
        title={t('recent')}
        action={{ label: t('common:seeAll'), onPress: () => router.navigate('/history') }}
      >
        <ListCard>
          {conversations.map((conversation, index) => (
            <ConversationRow
              key={conversation.id}
              conversation={conversation}
              status={index < unsentConversations.length ? t('conversation.unsent') : undefined}
            />
          ))}
        </ListCard>
      </Section>
    );
  }
  if (isLoading) {
    return (
      <Section title={t('recent')}>
        <LoadingRegion>
          <ListSkeleton rowCount={RECENT_COUNT} />
        </LoadingRegion>
      </Section>
    );
  }
  return (
    <>
      <ErrorNotice error={error} onRetry={refetch} />
      <Section title={t('suggestions')}>
        <Suggestions onSelect={(text) => openNewChat({ text })} />
      </Section>
    </>
  );
}
