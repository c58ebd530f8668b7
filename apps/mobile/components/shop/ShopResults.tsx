import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipScroller, EmptyState, OfflineState, QueryState } from '@/components/ui';
import { openNewChat } from '@/lib/navigation';
import { usePests } from '@/lib/pests/queries';
import { useProductsQuery, type ProductFilter } from '@/lib/shop/queries';
import { spacing } from '@/lib/theme';

import { PestFilterSheet } from './PestFilterSheet';
import { ProductGrid, ProductGridSkeleton } from './ProductGrid';

type ShopResultsProps = { search: string; onSearchChange: (text: string) => void };

/** The filters and the grid. Memoised, so that a keystroke renders only the search field. */
export const ShopResults = memo(function ShopResults({ search, onSearchChange }: ShopResultsProps) {
  const { t } = useTranslation('shop');
  const [chipFilter, setChipFilter] = useState<Omit<ProductFilter, 'search'>>({});
  const [isChoosingPest, setIsChoosingPest] = useState(false);
  const filter = { ...chipFilter, search: search || undefined };
  const productsQuery = useProductsQuery(filter);
  const [pest] = usePests(chipFilter.pestId ? [chipFilter.pestId] : []);
  const hasChipFilter = Boolean(chipFilter.onSale || chipFilter.pestId);

  function clearFilters() {
    onSearchChange('');
    setChipFilter({});
  }

  const emptyState =
    hasChipFilter || search ? (
      <EmptyState
        illustration="search"
        title={t('noResults.title')}
        message={t('noResults.message')}
        action={{ label: t('noResults.action'), onPress: clearFilters }}
      />
    ) : (
      <EmptyState
        illustration="bag"
        title={t('emptyCatalogue.title')}
        message={t('emptyCatalogue.message')}
        action={{ label: t('emptyCatalogue.action'), onPress: openNewChat }}
      />
    );

  return (
    <>
      <View style={styles.filters}>
        <ChipScroller label={t('filters.label')}>
          <Chip
            label={t('filters.all')}
            isSelected={!hasChipFilter}
            onPress={() => setChipFilter({})}
          />
          <Chip
            label={t('filters.offers')}
            isSelected={Boolean(chipFilter.onSale)}
            onPress={() => setChipFilter({ onSale: true })}
          />
          <Chip
            icon="bug-outline"
            label={pest?.name ?? t('filters.pest')}
            isSelected={Boolean(chipFilter.pestId)}
            onPress={() => setIsChoosingPest(true)}
          />
        </ChipScroller>
      </View>
      {/* Offline, the previous filter's products would otherwise pass for this filter's. */}
      {productsQuery.isPlaceholderData && productsQuery.isPaused ? (
        <OfflineState />
      ) : (
        <QueryState query={productsQuery} skeleton={<ProductGridSkeleton />}>
          {(products) => (
            <ProductGrid
              products={products}
              query={productsQuery}
              filterKey={JSON.stringify(filter)}
              emptyState={emptyState}
            />
          )}
        </QueryState>
      )}
      {isChoosingPest && (
        <PestFilterSheet
          onSelect={({ id }) => {
            setChipFilter({ pestId: id });
            setIsChoosingPest(false);
          }}
          onClose={() => setIsChoosingPest(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  filters: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
