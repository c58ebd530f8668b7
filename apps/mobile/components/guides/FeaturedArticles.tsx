import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Section } from '@/components/ui';
import { useArticlesQuery } from '@/lib/guides/queries';
import { spacing, useIsLargeText } from '@/lib/theme';

import { ArticleCard } from './ArticleCard';

const CARD_WIDTH = 232;
const LARGE_TEXT_CARD_WIDTH = 280;

export function FeaturedArticles() {
  const { t } = useTranslation(['guides', 'common']);
  const { data: articles = [] } = useArticlesQuery();
  const cardWidth = useIsLargeText() ? LARGE_TEXT_CARD_WIDTH : CARD_WIDTH;
  const featuredArticles = articles.filter(({ isFeatured }) => isFeatured);
  if (featuredArticles.length === 0) return null;
  return (
    <Section
      title={t('featured')}
      action={{ label: t('common:tabs.guides'), onPress: () => router.navigate('/guides') }}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.edgeToEdge}
        contentContainerStyle={styles.cards}
      >
        {featuredArticles.map((article) => (
          <ArticleCard key={article.id} article={article} style={{ width: cardWidth }} />
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -spacing.screen },
  cards: { gap: spacing.md, paddingHorizontal: spacing.screen },
});
