import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConversationRow } from '@/components/chat/ConversationRow';
import { Suggestions } from '@/components/chat/Suggestions';
import { Button, ListCard, ListSkeleton, Notice, Section } from '@/components/ui';
import { getErrorMessage } from '@/lib/api/errorMessage';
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
        <View accessible role="progressbar" aria-label={t('common:loading')}>
          <ListSkeleton rowCount={RECENT_COUNT} />
        </View>
      </Section>
    );
  }
  return (
    <>
      {error && (
        <Notice tone="warning" message={getErrorMessage(error)}>
          <Button
            variant="outline"
            size="small"
            label={t('common:retry')}
            onPress={() => refetch()}
          />
        </Notice>
      )}
      <Section title={t('suggestions')}>
        <Suggestions onSelect={(text) => openNewChat({ text })} />
      </Section>
    </>
  );
}
