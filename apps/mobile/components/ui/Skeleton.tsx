import { useEffect } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, spacing, useTheme } from '@/lib/theme';

import { ListCard } from './Card';

type SkeletonProps = { width?: DimensionValue; height?: number; borderRadius?: number };

/** A pulsing block. Reanimated holds it still under Reduce Motion. */
export function Skeleton({ width = '100%', height = 14, borderRadius = 7 }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor: colors.skeleton }, pulseStyle]}
    />
  );
}

/** The skeleton of a `ListCard` whose rows have thumbnails. */
export function ListSkeleton({ rowCount = 3 }: { rowCount?: number }) {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={52} height={52} borderRadius={radius.thumbnail} />
          <View style={styles.lines}>
            <Skeleton width="55%" />
            <Skeleton width="80%" height={12} />
          </View>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  lines: { flex: 1, gap: spacing.sm },
});
