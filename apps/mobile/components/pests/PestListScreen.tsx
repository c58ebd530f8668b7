import type { Category } from '@cranny/api-client';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipScroller, QueryState, Screen, SearchField, TabHeader } from '@/components/ui';
import { usePestsQuery } from '@/lib/pests/queries';
import { CATEGORIES } from '@/lib/pests/search';
import { spacing } from '@/lib/theme';

import { PestGridSkeleton } from './PestGrid';
import { PestResults } from './PestResults';

export function PestListScreen() {
  const { t } = useTranslation(['pests', 'common']);
  const pestsQuery = usePestsQuery();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<Category | null>(null);
  const deferredQuery = useDeferredValue(query);
  return (
    <Screen>
      <TabHeader title={t('common:tabs.pests')} />
      <View style={styles.search}>
        <SearchField
          label={t('search.label')}
          placeholder={t('search.placeholder')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <View style={styles.filters}>
        <ChipScroller label={t('filters.label')}>
          {[null, ...CATEGORIES].map((option) => (
            <Chip
              key={option ?? 'all'}
              label={option ? t(`common:categories.${option}`) : t('filters.all')}
              isSelected={option === category}
              onPress={() => setCategory(option)}
            />
          ))}
        </ChipScroller>
      </View>
      <QueryState query={pestsQuery} skeleton={<PestGridSkeleton />}>
        {(pests) => (
          <PestResults
            pests={pests}
            query={deferredQuery}
            category={category}
            onCategoryChange={setCategory}
            refetch={pestsQuery.refetch}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen },
  filters: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
