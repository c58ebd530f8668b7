import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { CartButton, DetailSkeleton, QueryState, Screen, StackHeader } from '@/components/ui';
import { hasErrorCode } from '@/lib/api/errors';
import { useProductQuery } from '@/lib/shop/queries';

import { ProductView } from './ProductView';

export function ProductScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const productQuery = useProductQuery(id);
  if (hasErrorCode(productQuery.error, 'not_found')) return <NotFoundScreen />;
  if (productQuery.data) return <ProductView key={id} product={productQuery.data} />;
  return (
    <Screen>
      <StackHeader action={<CartButton />} />
      <QueryState query={productQuery} skeleton={<DetailSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
