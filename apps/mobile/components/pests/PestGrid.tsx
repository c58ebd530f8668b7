import type { Pest } from '@cranny/api-client';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/lib/theme';

import { PestCard, PestCardSkeleton } from './PestCard';

const MIN_COLUMN_WIDTH = 125;
const SKELETON_ROW_COUNT = 3;

type PestGridProps = {
  pests: Pest[];
  /** The grid returns to its top when this changes. */
  filterKey: string;
  header: ReactElement;
  refresh: { refreshing: boolean; onRefresh: () => void };
};

function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  return width >= 2 * MIN_COLUMN_WIDTH * fontScale ? 2 : 1;
}

// The list's items are whole rows: with `numColumns`, cards keep unequal heights after filtering.
function splitIntoRows(pests: Pest[], columnCount: number): Pest[][] {
  return Array.from({ length: Math.ceil(pests.length / columnCount) }, (_, rowIndex) =>
    pests.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

function GridRow({ cells }: { cells: ReactNode[] }) {
  const columnCount = useColumnCount();
  return (
    <View style={styles.row}>
      {Array.from({ length: columnCount }, (_, index) => (
        <View key={index} style={styles.cell}>
          {cells[index]}
        </View>
      ))}
    </View>
  );
}

function renderRow({ item }: { item: Pest[] }) {
  return (
    <GridRow
      cells={item.map((pest, index) => (
        <PestCard key={index} pest={pest} />
      ))}
    />
  );
}

export function PestGrid({ pests, filterKey, header, refresh }: PestGridProps) {
  const listRef = useRef<FlashListRef<Pest[]>>(null);
  const columnCount = useColumnCount();
  const rows = useMemo(() => splitIntoRows(pests, columnCount), [pests, columnCount]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  return (
    <FlashList
      ref={listRef}
      testID="pest-grid"
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...refresh}
    />
  );
}

export function PestGridSkeleton() {
  const card = <PestCardSkeleton />;
  return (
    <View style={[styles.content, styles.skeleton]}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <GridRow key={index} cells={[card, card]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.md },
  cell: { flex: 1 },
  skeleton: { paddingTop: MIN_TOUCH_SIZE },
});
