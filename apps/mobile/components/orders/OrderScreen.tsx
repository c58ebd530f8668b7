import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { QueryState, Screen, StackHeader } from '@/components/ui';
import { hasErrorCode } from '@/lib/api/errors';
import { useOrderQuery } from '@/lib/orders/queries';
import { dismissConfirmation, useConfirmationStore } from '@/lib/orders/settlement';

import { Confirmation } from './Confirmation';
import { OrderDetail } from './OrderDetail';
import { OrderSkeleton } from './OrderSkeleton';

/** An order's detail, preceded by its confirmation when the payment has just arrived. */
export function OrderScreen() {
  const { t } = useTranslation('orders');
  const { id } = useLocalSearchParams<{ id: string }>();
  const orderQuery = useOrderQuery(id);
  const paidOrder = useConfirmationStore(({ order }) => (order?.id === id ? order : null));

  useEffect(() => dismissConfirmation, []);

  if (paidOrder) {
    return (
      <Screen>
        <StackHeader />
        <Confirmation order={paidOrder} />
      </Screen>
    );
  }
  if (hasErrorCode(orderQuery.error, 'not_found')) return <NotFoundScreen />;
  return (
    <Screen>
      <StackHeader title={t('title')} />
      <QueryState query={orderQuery} skeleton={<OrderSkeleton />}>
        {(order) => <OrderDetail order={order} refetch={orderQuery.refetch} />}
      </QueryState>
    </Screen>
  );
}
