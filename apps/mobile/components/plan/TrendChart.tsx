import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui';
import { formatDayAndMonth, formatNumber } from '@/lib/format';
import type { Period } from '@/lib/plans/types';
import { createThemedStyles, spacing } from '@/lib/theme';

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;
const MIN_COLUMN_WIDTH = 62;
const HORIZONTAL_MARGINS = 2 * (spacing.screen + spacing.lg);
const MIN_DISPLAYED_RATE = 0.1;

/** A rate above zero never reads as "0", which would mean that nothing was found. */
function formatRate(rate: number): string {
  const isBelowMinimum = rate > 0 && rate < MIN_DISPLAYED_RATE;
  return isBelowMinimum ? `<${formatNumber(MIN_DISPLAYED_RATE)}` : formatNumber(rate);
}

/** One bar for each of the latest checks that fit. A screen reader reads each bar as a sentence. */
export function TrendChart({ periods }: { periods: Period[] }) {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.floor((width - HORIZONTAL_MARGINS) / (MIN_COLUMN_WIDTH * fontScale));
  const visiblePeriods = periods.slice(-Math.max(2, columnCount));
  const maxRate = Math.max(
    MIN_DISPLAYED_RATE,
    ...visiblePeriods.map((period) => period.countPerDay),
  );
  return (
    <View style={styles.chart}>
      <Text variant="captionStrong" color="textMuted">
        {t('followUp.chartTitle')}
      </Text>
      <View style={styles.columns}>
        {visiblePeriods.map(({ end, count, countPerDay }, index) => {
          const date = formatDayAndMonth(end);
          const rate = formatRate(countPerDay);
          const height = Math.max(MIN_BAR_HEIGHT, (countPerDay / maxRate) * MAX_BAR_HEIGHT);
          const isLatest = index === visiblePeriods.length - 1;
          return (
            <View
              key={end}
              accessible
              role="img"
              aria-label={t('followUp.chartBar', { date, rate, findCount: count })}
              style={styles.column}
            >
              <Text variant="captionStrong">{rate}</Text>
              <View style={[styles.bar, isLatest && styles.latestBar, { height }]} />
              <View style={styles.axis} />
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                {date}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { gap: spacing.sm },
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center' },
  bar: {
    width: 32,
    marginTop: spacing.xs,
    borderTopLeftRadius: spacing.sm,
    borderTopRightRadius: spacing.sm,
    backgroundColor: colors.link,
    opacity: 0.65,
  },
  latestBar: { opacity: 1 },
  axis: {
    alignSelf: 'stretch',
    height: 1,
    marginBottom: spacing.xs,
    backgroundColor: colors.borderStrong,
  },
}));
