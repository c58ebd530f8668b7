import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { usePendingOrder } from '@/lib/orders/usePendingOrder';

/** Leads back to a payment that was interrupted. Its order may hold the last items in stock. */
export function UnpaidOrderNotice() {
  const { t } = useTranslation('cart');
  const order = usePendingOrder();
  if (order?.status !== 'pending_payment') return null;
  return (
    <Notice tone="warning" icon="time" message={t('unpaidOrder', { number: order.number })}>
      <Button
        variant="outline"
        size="small"
        label={t('viewOrder')}
        onPress={() => router.push(`/order/${order.id}`)}
      />
    </Notice>
  );
}
