import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getPlateProps } from '@/components/pests/plateProps';
import { Button, Text, Thumbnail, Touchable } from '@/components/ui';
import { hyphenateName } from '@/lib/pests/hyphenation';
import { usePests } from '@/lib/pests/queries';
import { spacing } from '@/lib/theme';

const COLLAPSED_COUNT = 4;
const MIN_COLUMN_WIDTH = 150;

/** The pests that a product is meant for, as links to their sheets. */
export function TargetPests({ pestIds }: { pestIds: string[] }) {
  const { t } = useTranslation('shop');
  const pests = usePests(pestIds);
  const { fontScale } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  if (pests.length === 0) return null;
  const visiblePests = isExpanded ? pests : pests.slice(0, COLLAPSED_COUNT);
  return (
    <View style={styles.section}>
      <Text variant="bodyStrong" role="heading">
        {t('product.pests')}
      </Text>
      <View style={styles.pests}>
        {visiblePests.map((pest) => (
          <Touchable
            key={pest.id}
            onPress={() => router.push(`/pest/${pest.id}`)}
            style={[styles.pest, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}
          >
            <Thumbnail {...getPlateProps(pest)} size={44} />
            <Text style={styles.name}>{hyphenateName(pest.name)}</Text>
          </Touchable>
        ))}
      </View>
      {visiblePests.length < pests.length && (
        <Button
          variant="link"
          size="small"
          label={t('product.allPests', { count: pests.length })}
          onPress={() => setIsExpanded(true)}
          style={styles.expandButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  pests: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
  pest: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  expandButton: { alignSelf: 'flex-start' },
  name: { flex: 1 },
});
