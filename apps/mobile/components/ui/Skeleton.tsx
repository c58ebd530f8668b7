import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, spacing, useTheme } from '@/lib/theme';

import { Card, ListCard } from './Card';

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

/** Presents the skeletons inside it to a screen reader as one loading indicator. */
export function LoadingRegion({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.region}>
      {children}
    </View>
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

/** The skeleton of a card with a picture above its texts. */
export function CardSkeleton({ pictureHeight }: { pictureHeight: number }) {
  return (
    <Card>
      <Skeleton height={pictureHeight} borderRadius={0} />
      <View style={styles.cardLines}>
        <Skeleton width="65%" />
        <Skeleton width="85%" height={12} />
      </View>
    </Card>
  );
}

/** The skeleton of a screen that starts with a large picture and a title. */
export function DetailSkeleton() {
  return (
    <View style={styles.detail}>
      <Skeleton height={220} borderRadius={radius.hero} />
      <Skeleton width="60%" height={26} />
      <Skeleton width="40%" />
      <Skeleton width="90%" />
      <ListSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  cardLines: { gap: spacing.md, padding: spacing.md },
  detail: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  region: { flexShrink: 1, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  lines: { flex: 1, gap: spacing.sm },
});
