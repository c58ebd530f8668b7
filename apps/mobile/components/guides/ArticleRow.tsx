import type { Article } from '@cranny/api-client';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, MediaRow, Picture, Text } from '@/components/ui';
import { radius } from '@/lib/theme';

export function ArticleRow({ article }: { article: Article }) {
  const { t } = useTranslation('guides');
  const isEbook = article.kind === 'ebook';
  const readingTime = t('readingTime', { minutes: article.readingMinutes });
  return (
    <Card onPress={() => router.push(`/article/${article.id}`)} style={styles.row}>
      <MediaRow
        leading={
          <Picture
            url={article.coverUrl}
            fit={isEbook ? 'contain' : 'cover'}
            style={styles.cover}
          />
        }
      >
        <Text variant="bodyStrong">{article.title}</Text>
        <Text variant="caption" color="textMuted">
          {isEbook ? `${t('kinds.ebook')} · ${readingTime}` : readingTime}
        </Text>
      </MediaRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { padding: 10 },
  cover: { width: 108, height: 76, borderRadius: radius.thumbnail },
});
