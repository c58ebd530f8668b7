import type { Pest } from '@cranny/api-client';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { calculateScale, formatSizeRange, getReferenceObject } from '@/lib/pests/size';
import { createThemedStyles, radius, spacing } from '@/lib/theme';

import { ReferenceDrawing } from './ReferenceDrawing';
import { Ruler } from './Ruler';

/** The screen margin, and the card's border and padding. */
const HORIZONTAL_INSET = spacing.screen + 1 + spacing.lg;

/** The animal's length along a ruler, with a familiar object at the same scale. */
export function SizeScale({ pest }: { pest: Pest }) {
  const { t } = useTranslation('pests');
  const styles = useStyles();
  const width = useWindowDimensions().width - 2 * HORIZONTAL_INSET;
  const { isLifeSize, pointsPerMm } = calculateScale(pest, width);
  const reference = getReferenceObject(pest);
  const referenceSize = { minSizeMm: reference.lengthMm, maxSizeMm: reference.lengthMm };
  return (
    <Card isPadded>
      <View accessible style={styles.content}>
        <View style={styles.labels}>
          <Text variant="bodyStrong">{formatSizeRange(pest)}</Text>
          <Text variant="caption" color="textMuted">
            {t(isLifeSize ? 'size.lifeSize' : 'size.reduced')}
          </Text>
        </View>
        <View style={[styles.bar, styles.largest, { width: pest.maxSizeMm * pointsPerMm }]}>
          <View style={[styles.bar, styles.smallest, { width: pest.minSizeMm * pointsPerMm }]} />
        </View>
        <Ruler width={width} pointsPerMm={pointsPerMm} />
        <View style={styles.reference}>
          <ReferenceDrawing object={reference} pointsPerMm={pointsPerMm} />
          <Text variant="caption" color="textMuted">
            {t(`size.${reference.name}`)}, {formatSizeRange(referenceSize)}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: spacing.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  bar: { height: 12, minWidth: 1, borderRadius: radius.full },
  largest: { backgroundColor: colors.borderStrong },
  smallest: { backgroundColor: colors.primary },
  reference: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
}));
