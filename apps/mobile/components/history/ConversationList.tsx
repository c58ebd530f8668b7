import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConversationRow } from '@/components/chat/ConversationRow';
import { Button, EmptyState, PagedList, Text } from '@/components/ui';
import { useConversationsQuery } from '@/lib/conversations/queries';
import { getConversationTitle } from '@/lib/conversations/title';
import { openNewChat } from '@/lib/navigation';
import {
  useUnsentConversations,
  type UnsentConversation,
} from '@/lib/outbox/useUnsentConversations';
import { spacing, useIsLargeText } from '@/lib/theme';

import { DeletableRow } from './DeletableRow';
import { DeleteConversationDialog } from './DeleteConversationDialog';

export function ConversationList() {
  const { t } = useTranslation(['history', 'home']);
  const isLargeText = useIsLargeText();
  const query = useConversationsQuery();
  const storedConversations = query.data ?? [];
  const unsentConversations = useUnsentConversations(storedConversations);
  const conversations = [...unsentConversations, ...storedConversations];
  const [isEditing, setIsEditing] = useState(false);
  const [conversationToDelete, setConversationToDelete] = useState<UnsentConversation>();
  if (isEditing && conversations.length === 0) setIsEditing(false);

  return (
    <>
      {conversations.length > 0 && (
        <View style={styles.toolbar}>
          <Text variant="caption" color="textMuted" style={styles.hint}>
            {isEditing || isLargeText ? '' : t('swipeHint')}
          </Text>
          <Button
            variant="link"
            size="small"
            label={t(isEditing ? 'done' : 'edit')}
            onPress={() => setIsEditing(!isEditing)}
          />
        </View>
      )}
      <PagedList<UnsentConversation>
        query={query}
        items={conversations}
        renderItem={(conversation) => (
          <DeletableRow
            id={conversation.id}
            deleteLabel={t('deleteConversation', { title: getConversationTitle(conversation) })}
            isEditing={isEditing}
            onDelete={() => setConversationToDelete(conversation)}
          >
            {(isSwiping) => (
              <ConversationRow
                conversation={conversation}
                isCompact={isEditing}
                disabled={isSwiping}
                status={
                  unsentConversations.includes(conversation)
                    ? t('home:conversation.unsent')
                    : undefined
                }
              />
            )}
          </DeletableRow>
        )}
        emptyState={
          <EmptyState
            illustration="chat"
            title={t('noConversations.title')}
            message={t('noConversations.message')}
            action={{ label: t('askAdvisor'), onPress: openNewChat }}
          />
        }
      />
      {conversationToDelete && (
        <DeleteConversationDialog
          conversation={conversationToDelete}
          onClose={() => setConversationToDelete(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
  },
  hint: { flex: 1 },
});
