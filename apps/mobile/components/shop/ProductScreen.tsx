import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { CartButton, QueryState, Screen, Skeleton, StackHeader } from '@/components/ui';
import { hasErrorCode } from '@/lib/api/errors';
import { useProductQuery } from '@/lib/shop/queries';
import { radius, spacing } from '@/lib/theme';

import { ProductView } from './ProductView';

export function ProductScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const productQuery = useProductQuery(id);
  if (hasErrorCode(productQuery.error, 'not_found')) return <NotFoundScreen />;
  if (productQuery.data) return <ProductView key={id} product={productQuery.data} />;
  return (
    <Screen>
      <StackHeader action={<CartButton />} />
      <QueryState query={productQuery} skeleton={<ProductSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}

function ProductSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton height={250} borderRadius={radius.hero} />
      <Skeleton width="65%" height={26} />
      <Skeleton width="35%" height={30} />
      <Skeleton height={58} borderRadius={radius.thumbnail} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, paddingHorizontal: spacing.screen },
});
