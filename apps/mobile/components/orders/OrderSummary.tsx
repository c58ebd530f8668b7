import type { Order } from '@cranny/api-client';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice, Text } from '@/components/ui';
import { formatDate, formatDateTime, formatMoney } from '@/lib/format';
import { spacing } from '@/lib/theme';

/** Where the order stands: its status in words, then any withdrawals and refunds. */
export function OrderSummary({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const { status, cancellationReason } = order;
  return (
    <>
      <View style={styles.status} aria-live="polite">
        <Text variant="captionStrong" color="textMuted" selectable>
          {order.number}
        </Text>
        <Text
          variant="title"
          role="heading"
          color={status === 'payment_failed' ? 'danger' : 'text'}
        >
          {t(`statuses.${status}`)}
        </Text>
        <Text color="textMuted">
          {status === 'cancelled'
            ? cancellationReason && t(`cancellationReasons.${cancellationReason}`)
            : t(`statusMessages.${status}`)}
        </Text>
      </View>
      {order.withdrawals.map(({ id, createdAt }) => (
        <Notice
          key={id}
          icon="return-down-back"
          message={t('withdrawalReceived', { date: formatDateTime(createdAt) })}
        />
      ))}
      {order.refunds.map(({ amountCents, createdAt, completedAt }) => (
        <Notice
          key={createdAt}
          tone="success"
          icon="card"
          message={
            completedAt
              ? t('refundCompleted', {
                  amount: formatMoney(amountCents),
                  date: formatDate(completedAt),
                })
              : t('refundPending', { amount: formatMoney(amountCents) })
          }
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ status: { gap: spacing.xs, paddingTop: spacing.sm } });
