import type { Pest } from '@cranny/api-client';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Chip,
  ChipScroller,
  Divider,
  ListRow,
  Section,
  Text,
  ZoomablePicture,
} from '@/components/ui';
import { hyphenateName } from '@/lib/pests/hyphenation';
import { usePests } from '@/lib/pests/queries';
import { formatSizeRange } from '@/lib/pests/size';
import { getPlateTilt } from '@/lib/plateTilt';
import { radius, spacing } from '@/lib/theme';

import { VerdictBadge } from './VerdictBadge';

/** Shows the pest beside one look-alike at a time, with the trait that separates them. */
export function LookAlikes({ pest }: { pest: Pest }) {
  const { t } = useTranslation('pests');
  const lookAlikes = usePests(pest.lookAlikes.map(({ pestId }) => pestId));
  const [selectedId, setSelectedId] = useState<string>();
  const selected = lookAlikes.find(({ id }) => id === selectedId) ?? lookAlikes[0];
  if (!selected) return null;
  const difference = pest.lookAlikes.find(({ pestId }) => pestId === selected.id)?.difference;
  return (
    <Section title={t('sections.lookAlikes')}>
      {lookAlikes.length > 1 && (
        <View style={styles.edgeToEdge}>
          <ChipScroller label={t('comparison.label')}>
            {lookAlikes.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                isSelected={id === selected.id}
                onPress={() => setSelectedId(id)}
              />
            ))}
          </ChipScroller>
        </View>
      )}
      <Card testID="look-alike-comparison">
        <View style={styles.columns}>
          <Specimen pest={pest} />
          <Specimen pest={selected} />
        </View>
        <Divider />
        <ListRow
          icon="eye-outline"
          title={difference ?? ''}
          subtitle={t('comparison.difference', { name: selected.name })}
          onPress={() => router.push(`/pest/${selected.id}`)}
        />
      </Card>
    </Section>
  );
}

function Specimen({ pest }: { pest: Pest }) {
  return (
    <View style={styles.column}>
      <ZoomablePicture
        url={pest.plateUrl}
        label={pest.name}
        tint={pest.category}
        tilt={getPlateTilt(pest)}
        scale={0.94}
        style={styles.plate}
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong" android_hyphenationFrequency="normal">
          {hyphenateName(pest.name)}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatSizeRange(pest)}
        </Text>
      </View>
      <VerdictBadge pest={pest} />
    </View>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -spacing.screen },
  columns: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  column: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
  plate: { width: '100%', aspectRatio: 1, borderRadius: radius.thumbnail },
  texts: { flexGrow: 1, width: '100%' },
});
