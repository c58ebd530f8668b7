import type { Pest } from '@cranny/api-client';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, CardSkeleton, Picture } from '@/components/ui';
import { formatSizeRange } from '@/lib/pests/size';
import { getDisplayedVerdict } from '@/lib/pests/verdict';
import { spacing } from '@/lib/theme';

import { PestCaption } from './PestCaption';
import { getPlateProps } from './plateProps';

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
      <Picture {...getPlateProps(pest)} scale={0.9} style={styles.plate} />
      <View style={styles.texts}>
        <PestCaption name={pest.name} detail={`${size} · ${status.replaceAll(' ', '\u00a0')}`} />
      </View>
    </Card>
  );
});

export function PestCardSkeleton() {
  return <CardSkeleton pictureHeight={PLATE_HEIGHT} />;
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  plate: { height: PLATE_HEIGHT },
  texts: { paddingHorizontal: spacing.md, paddingVertical: 10 },
});
