import type { Article } from '@cranny/api-client';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, MediaRow, Picture, Text, Touchable } from '@/components/ui';
import { formatFileSize } from '@/lib/guides/fileSize';
import { spacing } from '@/lib/theme';

import { EbookActions } from './EbookActions';

export function EbookCard({ article }: { article: Article }) {
  const { t } = useTranslation('guides');
  const { id, title, pdfUrl, pdfSizeBytes } = article;
  return (
    <Card isPadded testID={`ebook-${id}`}>
      <Touchable onPress={() => router.push(`/article/${id}`)}>
        <MediaRow leading={<Picture url={article.coverUrl} fit="cover" style={styles.cover} />}>
          <Text variant="heading">{title}</Text>
          <Text variant="captionStrong" color="link">
            {t('ebook.free')}
            {pdfSizeBytes ? ` · ${formatFileSize(pdfSizeBytes)}` : ''}
          </Text>
        </MediaRow>
      </Touchable>
      <Text color="textMuted">{article.summary}</Text>
      {pdfUrl ? <EbookActions ebook={{ id, pdfUrl }} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { width: 72, aspectRatio: 148 / 210, borderRadius: spacing.sm },
});
