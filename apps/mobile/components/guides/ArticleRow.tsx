import type { Article } from '@cranny/api-client';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Picture, Text } from '@/components/ui';
import { radius, spacing } from '@/lib/theme';

export function ArticleRow({ article }: { article: Article }) {
  const { t } = useTranslation('guides');
  const readingTime = t('readingTime', { minutes: article.readingMinutes });
  return (
    <Card onPress={() => router.push(`/article/${article.id}`)} style={styles.row}>
      <Picture url={article.coverUrl} fit="cover" style={styles.cover} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" android_hyphenationFrequency="normal">
          {article.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {article.kind === 'ebook' ? `${t('kinds.ebook')} · ${readingTime}` : readingTime}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  cover: { width: 108, height: 76, borderRadius: radius.thumbnail },
  texts: { flex: 1, gap: spacing.xxs },
});
