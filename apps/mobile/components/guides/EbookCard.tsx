import type { Article } from '@cranny/api-client';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Picture, Text, Touchable } from '@/components/ui';
import { formatFileSize } from '@/lib/guides/fileSize';
import { spacing } from '@/lib/theme';

import { EbookActions } from './EbookActions';

export function EbookCard({ article }: { article: Article }) {
  const { t } = useTranslation('guides');
  const { id, title, pdfUrl, pdfSizeBytes } = article;
  return (
    <Card isPadded testID={`ebook-${id}`}>
      <Touchable onPress={() => router.push(`/article/${id}`)} style={styles.details}>
        <Picture url={article.coverUrl} fit="cover" style={styles.cover} />
        <View style={styles.texts}>
          <Text variant="heading" android_hyphenationFrequency="normal">
            {title}
          </Text>
          <Text variant="captionStrong" color="link">
            {t('ebook.free')}
            {pdfSizeBytes ? ` · ${formatFileSize(pdfSizeBytes)}` : ''}
          </Text>
        </View>
      </Touchable>
      <Text color="textMuted">{article.summary}</Text>
      {pdfUrl ? <EbookActions ebook={{ id, pdfUrl }} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  cover: { width: 72, aspectRatio: 148 / 210, borderRadius: spacing.sm },
  texts: { flex: 1, gap: spacing.xs },
});
