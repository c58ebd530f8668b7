import type { Pest } from '@cranny/api-client';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/lib/theme';

import { PestCard, PestCardSkeleton } from './PestCard';

const CELL_MARGIN = spacing.md / 2;
const MIN_CARD_WIDTH = 125;
const MAX_COLUMN_COUNT = 2;
const SKELETON_CARD_COUNT = 6;

type PestGridProps = {
  pests: Pest[];
  /** The grid returns to its top when this changes. */
  filterKey: string;
  header: ReactElement;
  refresh: { refreshing: boolean; onRefresh: () => void };
};

function renderCell({ item }: { item: Pest }) {
  return (
    <View style={styles.cell}>
      <PestCard pest={item} />
    </View>
  );
}

export function PestGrid({ pests, filterKey, header, refresh }: PestGridProps) {
  const listRef = useRef<FlashListRef<Pest>>(null);
  const { width, fontScale } = useWindowDimensions();
  const fitsAllColumns = width / MAX_COLUMN_COUNT >= MIN_CARD_WIDTH * fontScale;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  return (
    <FlashList
      ref={listRef}
      testID="pest-grid"
      data={pests}
      numColumns={fitsAllColumns ? MAX_COLUMN_COUNT : 1}
      keyExtractor={({ id }) => id}
      renderItem={renderCell}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...refresh}
    />
  );
}

export function PestGridSkeleton() {
  return (
    <View style={[styles.content, styles.skeleton]}>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <View key={index} style={styles.skeletonCell}>
          <PestCardSkeleton />
        </View>
      ))}
    </View>
  );
}

const cellPadding = { paddingHorizontal: CELL_MARGIN, paddingBottom: spacing.md };

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen - CELL_MARGIN, paddingBottom: spacing.md },
  header: { paddingHorizontal: CELL_MARGIN },
  cell: { ...cellPadding, flexGrow: 1 },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', paddingTop: MIN_TOUCH_SIZE },
  skeletonCell: { ...cellPadding, width: '50%' },
});
