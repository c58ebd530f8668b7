import type { Pest } from '@cranny/api-client';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GridRow, useGridRows } from '@/components/ui';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/theme';

import { PestCard, PestCardSkeleton } from './PestCard';

const SKELETON_ROW_COUNT = 3;

type PestGridProps = {
  pests: Pest[];
  /** The grid returns to its top when this changes. */
  filterKey: string;
  header: ReactElement;
  refresh: { refreshing: boolean; onRefresh: () => void };
};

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
  const rows = useGridRows(pests);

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
  skeleton: { paddingTop: MIN_TOUCH_SIZE },
});
