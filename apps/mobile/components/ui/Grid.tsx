import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText } from '@/lib/theme';

function useColumnCount(): number {
  return useIsLargeText() ? 1 : 2;
}

/** Whole rows, as list items: with `numColumns`, cards keep unequal heights after filtering. */
export function useGridRows<Item>(items: Item[]): Item[][] {
  const columnCount = useColumnCount();
  return useMemo(
    () =>
      Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
        items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
      ),
    [items, columnCount],
  );
}

export function GridRow({ cells }: { cells: ReactNode[] }) {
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.md },
  cell: { flex: 1 },
});
