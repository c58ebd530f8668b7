import type { Conversation } from '@cranny/api-client';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPlateProps } from '@/components/pests/plateProps';
import { ConfidenceBadge, Icon, ListRow, Thumbnail } from '@/components/ui';
import { getConversationTitle } from '@/lib/conversations/title';
import { formatRelativeDay } from '@/lib/format';
import { createThemedStyles, radius } from '@/lib/theme';

type ConversationRowProps = {
  conversation: Pick<Conversation, 'id' | 'title' | 'identification' | 'progress' | 'updatedAt'>;
  /** Replaces the progress in the subtitle. */
  status?: string;
  /** Omits the badge and the chevron, which leaves room for a control beside the row. */
  isCompact?: boolean;
  disabled?: boolean;
};

/** A conversation in a list. It opens the chat. */
export function ConversationRow({
  conversation,
  status,
  isCompact,
  disabled,
}: ConversationRowProps) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const { id, identification, progress, updatedAt } = conversation;
  const progressText = progress?.stepCount ? t('conversation.progress', progress) : undefined;
  const detail = status ?? (identification ? progressText : t('conversation.open'));
  return (
    <ListRow
      title={getConversationTitle(conversation)}
      subtitle={[formatRelativeDay(updatedAt), detail].filter(Boolean).join(' · ')}
      numberOfLines={2}
      leading={
        identification ? (
          <Thumbnail {...getPlateProps(identification.pest)} />
        ) : (
          <View style={styles.iconFrame}>
            <Icon name="chatbubble-ellipses-outline" color="link" />
          </View>
        )
      }
      badge={
        identification && !isCompact ? (
          <ConfidenceBadge band={identification.confidenceBand} />
        ) : undefined
      }
      trailing={isCompact ? false : undefined}
      disabled={disabled}
      onPress={() => router.push(`/chat/${id}`)}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  iconFrame: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.thumbnail,
    backgroundColor: colors.surfaceMuted,
  },
}));
