import { StyleSheet, View } from 'react-native';

import { ListSkeleton, Skeleton } from '@/components/ui';
import { radius, spacing } from '@/lib/theme';

export function OrderSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton width="50%" height={26} />
      <Skeleton width="80%" />
      <Skeleton height={200} borderRadius={radius.card} />
      <ListSkeleton rowCount={2} />
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.lg, padding: spacing.screen } });
