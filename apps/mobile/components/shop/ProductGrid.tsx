import type { Product } from '@cranny/api-client';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LegalRows } from '@/components/legal/LegalRows';
import { GridRow, NextPageStatus, useGridRows } from '@/components/ui';
import { loadNextPage } from '@/lib/query/paging';
import { usePullToRefresh } from '@/lib/query/usePullToRefresh';
import type { useProductsQuery } from '@/lib/shop/queries';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/theme';

import { ProductCardRow, ProductCardSkeleton } from './ProductCard';
import { VatNote } from './VatNote';

type ProductGridProps = {
  products: Product[];
  query: ReturnType<typeof useProductsQuery>;
  /** The grid returns to its top when this changes. */
  filterKey: string;
  emptyState: ReactElement;
};

export function ProductGrid({ products, query, filterKey, emptyState }: ProductGridProps) {
  const listRef = useRef<FlashListRef<Product[]>>(null);
  const rows = useGridRows(products);
  const refresh = usePullToRefresh(query.refetch);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  if (products.length === 0) return emptyState;

  const footer = query.hasNextPage ? <NextPageStatus query={query} /> : <LegalRows />;
  return (
    <FlashList
      ref={listRef}
      testID="product-grid"
      data={rows}
      renderItem={({ item }) => <ProductCardRow products={item} />}
      onEndReached={() => loadNextPage(query)}
      ListHeaderComponent={<VatNote />}
      ListFooterComponent={footer}

      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...refresh}
    />
  );
}

export function ProductGridSkeleton() {
  const cells = [<ProductCardSkeleton key="first" />, <ProductCardSkeleton key="second" />];
  return (
    <View style={[styles.content, styles.skeleton]}>
      <GridRow cells={cells} />
      <GridRow cells={cells} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
  skeleton: { paddingTop: MIN_TOUCH_SIZE },
});
