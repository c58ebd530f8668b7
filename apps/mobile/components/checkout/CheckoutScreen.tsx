import { useTranslation } from 'react-i18next';

import { EmptyCart } from '@/components/cart/EmptyCart';
import { FormSkeleton, QueryState, Screen, StackHeader } from '@/components/ui';
import { useCartCount } from '@/lib/cart/store';
import { useShippingQuery } from '@/lib/shop/queries';

import { CheckoutForm } from './CheckoutForm';

export function CheckoutScreen() {
  const { t } = useTranslation('checkout');
  const shippingQuery = useShippingQuery();
  const isCartEmpty = useCartCount() === 0;
  return (
    <Screen>
      <StackHeader title={t('title')} />
      {isCartEmpty ? (
        <EmptyCart />
      ) : (
        <QueryState query={shippingQuery} skeleton={<FormSkeleton fieldCount={5} />}>
          {({ countries }) => <CheckoutForm countries={countries} />}
        </QueryState>
      )}
    </Screen>
  );
}
