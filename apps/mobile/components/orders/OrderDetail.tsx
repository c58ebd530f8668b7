import type { Order } from '@cranny/api-client';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Totals } from '@/components/cart/Totals';
import {
  ActionBar,
  Button,
  Card,
  IconButton,
  ListRow,
  ScreenScroll,
  Section,
} from '@/components/ui';
import { usePullToRefresh } from '@/lib/query/usePullToRefresh';
import { getServices } from '@/lib/services';

import { AddressCard } from './AddressCard';
import { CancelOrderButton } from './CancelOrderButton';
import { OrderLines } from './OrderLines';
import { OrderSummary } from './OrderSummary';
import { PaymentBar } from './PaymentBar';
import { Timeline } from './Timeline';

export function OrderDetail({ order, refetch }: { order: Order; refetch: () => Promise<unknown> }) {
  const { t } = useTranslation(['orders', 'checkout']);
  const refresh = usePullToRefresh(refetch);
  const { trackingNo, address } = order;
  return (
    <>
      <ScreenScroll refresh={refresh}>
        <OrderSummary order={order} />
        {trackingNo ? (
          <Card>
            <ListRow
              title={trackingNo}
              subtitle={t('trackingNumber')}
              trailing={
                <IconButton
                  icon="share-outline"
                  label={t('shareTrackingNumber')}
                  onPress={() => getServices().systemApps.shareText(trackingNo)}
                />
              }
            />
          </Card>
        ) : null}
        <Timeline order={order} />
        <Section title={t('items')}>
          <OrderLines lines={order.lines} />
          <Totals totals={order} />
        </Section>
        {address && (
          <Section title={t('checkout:address')}>
            <AddressCard address={address} />
          </Section>
        )}
        <CancelOrderButton order={order} />
      </ScreenScroll>
      {order.canPay && <PaymentBar order={order} />}
      {order.canWithdraw && (
        <ActionBar isStacked>
          <Button
            variant="secondary"
            label={t('withdrawal.action')}
            onPress={() => router.push({ pathname: '/withdraw', params: { orderId: order.id } })}
          />
        </ActionBar>
      )}
    </>
  );
}
