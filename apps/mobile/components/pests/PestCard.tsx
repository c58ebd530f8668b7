import type { Pest } from '@cranny/api-client';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Picture, Skeleton, Text } from '@/components/ui';
import { hyphenateName } from '@/lib/pests/hyphenation';
import { formatSizeRange } from '@/lib/pests/size';
import { getDisplayedVerdict } from '@/lib/pests/verdict';
import { getPlateTilt } from '@/lib/plateTilt';
import { spacing } from '@/lib/theme';

const PLATE_HEIGHT = 144;

export const PestCard = memo(function PestCard({ pest }: { pest: Pest }) {
  const { t } = useTranslation(['pests', 'common']);
  const status = pest.protected
    ? t('common:categories.protected')
    : t(`verdicts.${getDisplayedVerdict(pest)}`);
  const size = formatSizeRange(pest);
  return (
    <Card
      label={`${pest.name}, ${size}, ${status}`}
      onPress={() => router.push(`/pest/${pest.id}`)}
      style={styles.card}
    >
      <Picture
        url={pest.plateUrl}
        tint={pest.category}
        tilt={getPlateTilt(pest)}
        scale={0.9}
        style={styles.plate}
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong" android_hyphenationFrequency="normal">
          {hyphenateName(pest.name)}
        </Text>
        <Text variant="caption" color="textMuted">
          {size} · {status.replaceAll(' ', '\u00a0')}
        </Text>
      </View>
    </Card>
  );
});

export function PestCardSkeleton() {
  return (
    <Card>
      <Skeleton height={PLATE_HEIGHT} borderRadius={0} />
      <View style={[styles.texts, styles.skeletonLines]}>
        <Skeleton width="65%" />
        <Skeleton width="85%" height={12} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  plate: { height: PLATE_HEIGHT },
  texts: { paddingHorizontal: spacing.md, paddingVertical: 10 },
  skeletonLines: { gap: spacing.md },
});
