import type { Article } from '@cranny/api-client';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  CardSkeleton,
  EmptyState,
  ListSkeleton,
  QueryState,
  Screen,
  SegmentedControl,
  TabHeader,
} from '@/components/ui';
import { useArticlesQuery } from '@/lib/guides/queries';
import { usePullToRefresh } from '@/lib/query/usePullToRefresh';
import { spacing } from '@/lib/theme';

import { ArticleCard } from './ArticleCard';
import { ArticleRow } from './ArticleRow';
import { EbookCard } from './EbookCard';

const KINDS: Article['kind'][] = ['article', 'ebook'];

function renderGuide({ item, index }: { item: Article; index: number }) {
  if (item.kind === 'ebook') return <EbookCard article={item} />;
  return index === 0 ? <ArticleCard article={item} isLead /> : <ArticleRow article={item} />;
}

export function GuidesScreen() {
  const { t } = useTranslation(['guides', 'common']);
  const articlesQuery = useArticlesQuery();
  const refresh = usePullToRefresh(articlesQuery.refetch);
  const [kind, setKind] = useState<Article['kind']>('article');
  return (
    <Screen>
      <TabHeader title={t('common:tabs.guides')} />
      <View style={styles.kinds}>
        <SegmentedControl
          label={t('kindLabel')}
          options={KINDS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      </View>
      <QueryState query={articlesQuery} skeleton={<GuidesSkeleton />}>
        {(articles) => (
          <FlashList
            key={kind}
            data={articles.filter((article) => article.kind === kind)}
            keyExtractor={({ id }) => id}
            renderItem={renderGuide}
            ItemSeparatorComponent={Separator}
            ListEmptyComponent={
              <EmptyState
                illustration="book"
                title={t('empty.title')}
                message={t('empty.message')}
                action={{ label: t('empty.action'), onPress: () => router.navigate('/pests') }}
              />
            }
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
            {...refresh}
          />
        )}
      </QueryState>
    </Screen>
  );
}

function Separator() {
  return <View style={styles.separator} />;
}

function GuidesSkeleton() {
  return (
    <View style={styles.content}>
      <CardSkeleton pictureHeight={232} />
      <Separator />
      <ListSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  kinds: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  separator: { height: spacing.md },
});
