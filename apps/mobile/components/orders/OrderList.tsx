import type { Order } from '@cranny/api-client';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Chevron, EmptyState, MediaRow, PagedList, Text, Thumbnail } from '@/components/ui';
import { formatMoney, formatRelativeDay } from '@/lib/format';
import { useOrdersQuery } from '@/lib/orders/queries';
import { spacing } from '@/lib/theme';

import { StatusBadge } from './StatusBadge';

/** The Orders tab of History. It fills the rest of the screen and adds the screen margins. */
export function OrderList() {
  const { t } = useTranslation('orders');
  return (
    <PagedList
      query={useOrdersQuery()}
      renderItem={(order) => <OrderRow order={order} />}
      emptyState={
        <EmptyState
          illustration="parcel"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: () => router.navigate('/shop') }}
        />
      }
    />
  );
}

function OrderRow({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const itemNames = order.lines.map(({ name }) => name).join(', ');
  const summary = `${formatRelativeDay(order.createdAt)} · ${formatMoney(order.totalCents)}`;
  const label = [
    t('number', { number: order.number }),
    itemNames,
    summary,
    t(`statuses.${order.status}`),
  ].join(', ');
  return (
    <Card label={label} onPress={() => router.push(`/order/${order.id}`)} style={styles.row}>
      <MediaRow leading={<Thumbnail url={order.lines[0]?.imageUrl} />} trailing={<Chevron />}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {itemNames}
        </Text>
        <Text variant="caption" color="textMuted">
          {order.number}
        </Text>
        <Text variant="caption" color="textMuted">
          {summary}
        </Text>
        <StatusBadge status={order.status} />
      </MediaRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md },
});
