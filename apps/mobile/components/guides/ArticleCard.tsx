import type { Article } from '@cranny/api-client';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Card, Picture, Text } from '@/components/ui';
import { spacing } from '@/lib/theme';

type ArticleCardProps = {
  article: Article;
  /** The first card of a list, which has a larger title and the summary. */
  isLead?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function ArticleCard({ article, isLead = false, style }: ArticleCardProps) {
  const { t } = useTranslation('guides');
  return (
    <Card onPress={() => router.push(`/article/${article.id}`)} style={style}>
      <Picture
        url={article.coverUrl}
        width={isLead ? 1280 : 512}
        fit="cover"
        style={styles.cover}
      />
      <View style={[styles.texts, isLead && styles.leadTexts]}>
        <Text variant={isLead ? 'heading' : 'bodyStrong'}>{article.title}</Text>
        {isLead && <Text color="textMuted">{article.summary}</Text>}
        <Text variant="caption" color="textMuted">
          {t('readingTime', { minutes: article.readingMinutes })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 3 / 2 },
  texts: { gap: spacing.xxs, padding: spacing.md },
  leadTexts: { gap: spacing.xs, padding: spacing.lg },
});
