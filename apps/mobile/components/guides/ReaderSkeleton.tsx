import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui';
import { spacing } from '@/lib/theme';

const LINE_WIDTHS = ['100%', '94%', '98%', '60%', '100%', '92%', '75%'] as const;

export function ReaderSkeleton() {
  return (
    <View style={styles.page}>
      <Skeleton width="70%" height={30} />
      {LINE_WIDTHS.map((width, index) => (
        <Skeleton key={index} width={width} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ page: { gap: spacing.lg, padding: spacing.screen } });
