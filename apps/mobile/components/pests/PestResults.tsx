import type { Category, Pest } from '@cranny/api-client';
import { memo, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, Text } from '@/components/ui';
import { openNewChat } from '@/lib/navigation';
import { ensureSearchIndex, filterPests, hasSearchTerms, type PestOrder } from '@/lib/pests/search';
import { usePullToRefresh } from '@/lib/query/usePullToRefresh';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/theme';

import { PestGrid } from './PestGrid';

type PestResultsProps = {
  pests: Pest[];
  query: string;
  category: Category | null;
  onCategoryChange: (category: Category | null) => void;
  refetch: () => Promise<unknown>;
};

/** Memoised, so that a keystroke renders only the field and the results follow when idle. */
export const PestResults = memo(function PestResults({
  pests,
  query,
  category,
  onCategoryChange,
  refetch,
}: PestResultsProps) {
  const { t } = useTranslation(['pests', 'common']);
  const [order, setOrder] = useState<PestOrder>('common');
  const refresh = usePullToRefresh(refetch);
  const matches = useMemo(
    () => filterPests(pests, { query, category, order }),
    [pests, query, category, order],
  );

  useEffect(() => {
    const callbackId = requestIdleCallback(() => ensureSearchIndex(pests));
    return () => cancelIdleCallback(callbackId);
  }, [pests]);

  if (matches.length === 0) {
    const hasMatchInOtherCategory =
      category !== null && filterPests(pests, { query, category: null, order }).length > 0;
    return hasMatchInOtherCategory ? (
      <EmptyState
        illustration="search"
        title={t('noMatchInCategory.title', { category: t(`common:categories.${category}`) })}
        message={t('noMatchInCategory.message')}
        action={{ label: t('noMatchInCategory.action'), onPress: () => onCategoryChange(null) }}
      />
    ) : (
      <EmptyState
        illustration="search"
        title={t('noMatch.title')}
        message={t('noMatch.message')}
        action={{
          label: t('noMatch.action'),
          onPress: () => openNewChat({ text: query.trim(), input: 'text' }),
        }}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <Text variant="caption" color="textMuted" aria-live="polite">
        {t('count', { count: matches.length })}
      </Text>
      {hasSearchTerms(query) ? (
        <Text variant="caption" color="textMuted">
          {t('order.relevance')}
        </Text>
      ) : (
        <Button
          variant="link"
          size="small"
          icon="swap-vertical"
          label={t(`order.${order}`)}
          accessibilityHint={t('order.hint')}
          onPress={() => setOrder(order === 'common' ? 'alphabetical' : 'common')}
        />
      )}
    </View>
  );
  return (
    <PestGrid
      pests={matches}
      filterKey={[query, category, order].join()}
      header={header}
      refresh={refresh}
    />
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
});
