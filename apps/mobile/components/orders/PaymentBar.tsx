import type { Order } from '@cranny/api-client';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, ErrorNotice, Text } from '@/components/ui';
import { hasErrorCode } from '@/lib/api/errors';
import { formatMoney } from '@/lib/format';
import { payOrder, usePaymentState } from '@/lib/orders/payment';
import { useIsOnline } from '@/lib/query/connectivity';

/** After these refusals the order cannot be paid, and the cart has to be ordered again. */
const OUTDATED_ORDER_CODES = [
  'price_changed',
  'insufficient_stock',
  'product_unavailable',
] as const;

export function PaymentBar({ order }: { order: Order }) {
  const { t } = useTranslation(['orders', 'checkout']);
  const isOnline = useIsOnline();
  const { isRunning, error } = usePaymentState(order.id);
  const isOutdated = OUTDATED_ORDER_CODES.some((code) => hasErrorCode(error, code));
  const action = t(order.status === 'payment_failed' ? 'payAgain' : 'payNow');
  return (
    <ActionBar isStacked>
      <ErrorNotice error={error} />
      {!isOnline && (
        <Text variant="caption" color="textMuted" align="center">
          {t('offline')}
        </Text>
      )}
      {isOutdated ? (
        <Button label={t('checkout:reviewCart')} onPress={() => router.dismissTo('/cart')} />
      ) : (
        <Button
          icon="lock-closed"
          label={`${action} · ${formatMoney(order.totalCents)}`}
          disabled={!isOnline}
          isLoading={isRunning}
          onPress={() => payOrder(order.id)}
        />
      )}
    </ActionBar>
  );
}
