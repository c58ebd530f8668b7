import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  CardSkeleton,
  IconButton,
  ListSkeleton,
  QueryState,
  Screen,
  Skeleton,
  StackHeader,
} from '@/components/ui';
import { useMessagesQuery } from '@/lib/conversations/queries';
import { buildThread } from '@/lib/conversations/thread';
import { openNewChat, type ChatParams } from '@/lib/navigation';
import { useConversationEntries } from '@/lib/outbox/store';
import { loadNextPage } from '@/lib/query/paging';
import { radius, spacing } from '@/lib/theme';

import { Composer } from './composer/Composer';
import { OfflineBanner } from './OfflineBanner';
import { Thread } from './Thread';
import { Welcome } from './Welcome';

export function ChatScreen() {
  const { id, input } = useLocalSearchParams<{ id: string; input?: ChatParams['input'] }>();
  return <Chat key={id} conversationId={id} initialInput={input} />;
}

type ChatProps = { conversationId: string; initialInput: ChatParams['input'] };

function Chat({ conversationId, initialInput }: ChatProps) {
  const { t } = useTranslation('chat');
  const insets = useSafeAreaInsets();
  const query = useMessagesQuery(conversationId);
  const entries = useConversationEntries(conversationId);
  const items = useMemo(() => buildThread(query.data ?? [], entries), [query.data, entries]);

  const newChatButton = (
    <IconButton icon="create-outline" label={t('newChat')} onPress={() => openNewChat()} />
  );

  return (
    <Screen>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <StackHeader title={t('title')} action={items.length > 0 && newChatButton} />
        <OfflineBanner />
        <View style={styles.fill}>
          {items.length > 0 ? (
            <Thread
              items={items}
              hasEarlierMessages={query.hasNextPage}
              onStartReached={() => loadNextPage(query)}
            />
          ) : (
            <QueryState query={query} skeleton={<ThreadSkeleton />}>
              {() => <Welcome conversationId={conversationId} />}
            </QueryState>
          )}
        </View>
        <Composer conversationId={conversationId} initialInput={initialInput} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

function ThreadSkeleton() {
  return (
    <View style={styles.skeleton}>
      <View style={styles.bubble}>
        <Skeleton width="65%" height={42} borderRadius={radius.card} />
      </View>
      <CardSkeleton pictureHeight={176} />
      <ListSkeleton rowCount={2} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bubble: { alignItems: 'flex-end' },
  skeleton: { gap: spacing.md, padding: spacing.screen },
});
