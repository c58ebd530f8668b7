import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyCart } from '@/components/cart/EmptyCart';
import { QueryState, Screen, Skeleton, StackHeader } from '@/components/ui';
import { useCartCount } from '@/lib/cart/store';
import { useShippingQuery } from '@/lib/shop/queries';
import { radius, spacing } from '@/lib/theme';

import { CheckoutForm } from './CheckoutForm';

const SKELETON_FIELD_COUNT = 5;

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
        <QueryState query={shippingQuery} skeleton={<FormSkeleton />}>
          {({ countries }) => <CheckoutForm countries={countries} />}
        </QueryState>
      )}
    </Screen>
  );
}

function FormSkeleton() {
  return (
    <View style={styles.skeleton}>
      {Array.from({ length: SKELETON_FIELD_COUNT }, (_, index) => (
        <View key={index} style={styles.field}>
          <Skeleton width="35%" />
          <Skeleton height={52} borderRadius={radius.thumbnail} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, padding: spacing.screen },
  field: { gap: spacing.sm },
});
