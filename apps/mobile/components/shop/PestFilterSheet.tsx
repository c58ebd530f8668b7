import type { Pest } from '@cranny/api-client';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPlateProps } from '@/components/pests/plateProps';
import { Chip, ChipGroup, ListSkeleton, Picture, QueryState, Sheet, Text } from '@/components/ui';
import { usePestsQuery } from '@/lib/pests/queries';
import { CATEGORIES } from '@/lib/pests/search';
import { radius, spacing } from '@/lib/theme';

type PestFilterSheetProps = { onSelect: (pest: Pest) => void; onClose: () => void };

/** Lists, by category, the pests for which the shop has a product. */
export function PestFilterSheet({ onSelect, onClose }: PestFilterSheetProps) {
  const { t } = useTranslation(['shop', 'common']);
  const pestsQuery = usePestsQuery();

  function renderCategories(pests: Pest[]) {
    return CATEGORIES.map((category) => {
      const options = pests
        .filter((pest) => pest.category === category && pest.productIds.length > 0)
        .sort((first, second) => first.name.localeCompare(second.name));
      if (options.length === 0) return null;
      return (
        <View key={category} style={styles.category}>
          <Text variant="captionStrong" color="textMuted" role="heading">
            {t(`common:categories.${category}`)}
          </Text>
          <ChipGroup>
            {options.map((pest) => (
              <Chip
                key={pest.id}
                label={pest.name}
                leading={<Picture {...getPlateProps(pest)} width={192} style={styles.plate} />}
                onPress={() => onSelect(pest)}
              />
            ))}
          </ChipGroup>
        </View>
      );
    });
  }

  return (
    <Sheet title={t('pestSheetTitle')} onClose={onClose}>
      <QueryState query={pestsQuery} skeleton={<ListSkeleton />}>
        {renderCategories}
      </QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  category: { gap: spacing.sm },
  plate: { width: 32, height: 32, borderRadius: radius.full },
});
