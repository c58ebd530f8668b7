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
  ZoomablePicture,
} from '@/components/ui';
import { usePests } from '@/lib/pests/queries';
import { formatSizeRange } from '@/lib/pests/size';
import { radius, spacing, useIsLargeText } from '@/lib/theme';

import { PestCaption } from './PestCaption';
import { getPlateProps } from './plateProps';
import { VerdictBadge } from './VerdictBadge';

/** Shows the pest beside one look-alike at a time, with the trait that separates them. */
export function LookAlikes({ pest }: { pest: Pest }) {
  const { t } = useTranslation('pests');
  const lookAlikes = usePests(pest.lookAlikes.map(({ pestId }) => pestId));
  const isLargeText = useIsLargeText();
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
        <View style={[styles.specimens, !isLargeText && styles.row]}>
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
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.specimen, !isLargeText && styles.column]}>
      <ZoomablePicture
        {...getPlateProps(pest)}
        label={pest.name}
        scale={0.94}
        style={styles.plate}
      />
      <View style={styles.texts}>
        <PestCaption name={pest.name} detail={formatSizeRange(pest)} />
      </View>
      <VerdictBadge pest={pest} />
    </View>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -spacing.screen },
  row: { flexDirection: 'row' },
  specimens: { gap: spacing.md, padding: spacing.md },
  column: { flex: 1 },
  specimen: { alignItems: 'flex-start', gap: spacing.sm },
  plate: { width: '100%', height: 140, borderRadius: radius.thumbnail },
  texts: { flexGrow: 1, width: '100%' },
});
