import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmergencyLink } from '@/components/emergency';
import { Button, Icon, Notice, Skeleton, Text } from '@/components/ui';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { ApiError } from '@/lib/api/errors';
import { moveEntryToDraft } from '@/lib/outbox/actions';
import { retryOutbox } from '@/lib/outbox/delivery';
import type { OutboxEntry, OutboxFailure } from '@/lib/outbox/store';
import { useIsOnline } from '@/lib/query/connectivity';
import { spacing } from '@/lib/theme';

import { runSend } from '../runSend';
import { UserBubble } from './UserBubble';

type UnsentMessageProps = { entry: OutboxEntry; isNextInQueue: boolean };

export function UnsentMessage({ entry, isNextInQueue }: UnsentMessageProps) {
  return (
    <View style={styles.message}>
      <UserBubble text={entry.text} photos={entry.photos} />
      <DeliveryStatus entry={entry} isNextInQueue={isNextInQueue} />
    </View>
  );
}

function DeliveryStatus({ entry, isNextInQueue }: UnsentMessageProps) {
  const { t } = useTranslation(['chat', 'common']);
  const isOnline = useIsOnline();
  const { failure } = entry;
  const describeFailure = ({ code }: OutboxFailure) =>
    code === 'missing_photo' ? t('delivery.missingPhoto') : getErrorMessage(new ApiError(code));

  if (failure?.isFinal) {
    return (
      <Notice tone="danger" title={t('delivery.rejectedTitle')} message={describeFailure(failure)}>
        <Button
          variant="outline"
          size="small"
          label={t('delivery.edit')}
          onPress={() => runSend(moveEntryToDraft(entry))}
        />
      </Notice>
    );
  }
  if (!isOnline || !isNextInQueue) {
    return (
      <View style={styles.waiting}>
        <Icon name="time-outline" size={14} color="textMuted" />
        <Text variant="caption" color="textMuted">
          {t('delivery.waiting')}
        </Text>
      </View>
    );
  }
  if (failure) {
    return (
      <Notice
        tone="danger"
        title={t('delivery.failedTitle')}
        message={`${describeFailure(failure)} ${t('delivery.kept')}`}
      >
        <Button
          variant="outline"
          size="small"
          icon="refresh"
          label={t('common:retry')}
          onPress={() => runSend(retryOutbox())}
        />
        <EmergencyLink />
      </Notice>
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('delivery.thinking')} style={styles.thinking}>
      <Text variant="captionStrong" color="textMuted">
        {t('delivery.thinking')}
      </Text>
      <Skeleton width="80%" />
      <Skeleton width="50%" />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: 6 },
  waiting: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: spacing.xs },
  thinking: { gap: spacing.sm, paddingVertical: spacing.md },
});
