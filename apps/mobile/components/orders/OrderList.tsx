import type { Order } from '@cranny/api-client';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NextPageStatus } from '@/components/shop/NextPageStatus';
import { Card, EmptyState, Icon, ListSkeleton, QueryState, Text, Thumbnail } from '@/components/ui';
import { formatMoney, formatRelativeDay } from '@/lib/format';
import { useOrdersQuery } from '@/lib/orders/queries';
import { loadNextPage } from '@/lib/query/paging';
import { usePullToRefresh } from '@/lib/query/usePullToRefresh';
import { spacing } from '@/lib/theme';

import { StatusBadge } from './StatusBadge';

/** The Orders tab of History. It fills the rest of the screen and adds the screen margins. */
export function OrderList() {
  const { t } = useTranslation('orders');
  const ordersQuery = useOrdersQuery();
  const refresh = usePullToRefresh(ordersQuery.refetch);
  const skeleton = (
    <View style={styles.content}>
      <ListSkeleton />
    </View>
  );
  return (
    <QueryState query={ordersQuery} skeleton={skeleton}>
      {(orders) => (
        <FlashList
          data={orders}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <OrderRow order={item} />}
          onEndReached={() => loadNextPage(ordersQuery)}
          maintainVisibleContentPosition={{ disabled: true }}
          ListFooterComponent={<NextPageStatus query={ordersQuery} />}
          ListEmptyComponent={
            <EmptyState
              illustration="parcel"
              title={t('empty.title')}
              message={t('empty.message')}
              action={{ label: t('empty.action'), onPress: () => router.navigate('/shop') }}
            />
          }
          contentContainerStyle={styles.content}
          {...refresh}
        />
      )}
    </QueryState>
  );
}

function OrderRow({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  return (
    <Card onPress={() => router.push(`/order/${order.id}`)} style={styles.row}>
      <Thumbnail url={order.lines[0]?.imageUrl} size={72} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{t('number', { number: order.number })}</Text>
        <Text variant="caption" color="textMuted">
          {formatRelativeDay(order.createdAt)} · {formatMoney(order.totalCents)}
        </Text>
        <StatusBadge status={order.status} />
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xs },
});
