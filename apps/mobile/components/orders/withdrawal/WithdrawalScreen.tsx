import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryState, Screen, StackHeader } from '@/components/ui';
import { useOrderQuery } from '@/lib/orders/queries';

import { OrderSkeleton } from '../OrderSkeleton';
import { LookupForm } from './LookupForm';
import { WithdrawalForm } from './WithdrawalForm';

/** The withdrawal function of BGB §356a. Without `orderId` it first asks which order is meant. */
export function WithdrawalScreen() {
  const { t } = useTranslation('orders');
  const { orderId } = useLocalSearchParams<{ orderId?: string }>();
  const orderQuery = useOrderQuery(orderId);
  return (
    <Screen>
      <StackHeader title={t('withdrawal.action')} />
      {orderId ? (
        <QueryState query={orderQuery} skeleton={<OrderSkeleton />}>
          {(order) => (
            <WithdrawalForm
              order={order}
              reference={{ orderId }}
              name={order.address?.name ?? ''}
              email={order.email ?? ''}
            />
          )}
        </QueryState>
      ) : (
        <LookupForm />
      )}
    </Screen>
  );
}
