import type { LegalPage } from '@cranny/api-client';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { HtmlReader } from '@/components/guides/HtmlReader';
import { ReaderSkeleton } from '@/components/guides/ReaderSkeleton';
import { EmptyState, IconButton, QueryState, Screen, StackHeader } from '@/components/ui';
import { formatDate } from '@/lib/format';
import { escapeHtml } from '@/lib/guides/html';
import { LEGAL_PAGE_IDS, useLegalPagesQuery } from '@/lib/legal/queries';
import { goBack } from '@/lib/navigation';
import { getServices } from '@/lib/services';

export function LegalScreen() {
  const { t } = useTranslation('legal');
  const params = useLocalSearchParams<{ id: string }>();
  const pagesQuery = useLegalPagesQuery();
  const id = LEGAL_PAGE_IDS.find((candidate) => candidate === params.id);
  if (!id) return <NotFoundScreen />;
  const title = t(`pages.${id}`);
  const content = pagesQuery.data?.find((page) => page.id === id)?.content ?? null;
  return (
    <Screen>
      <StackHeader
        title={title}
        action={
          content && (
            <IconButton
              icon="share-outline"
              label={t('share')}
              onPress={() => getServices().systemApps.shareText(`${title}\n\n${content.markdown}`)}
            />
          )
        }
      />
      <QueryState query={pagesQuery} skeleton={<ReaderSkeleton />}>
        {() => <LegalContent title={title} content={content} />}
      </QueryState>
    </Screen>
  );
}

function LegalContent({ title, content }: Pick<LegalPage, 'title' | 'content'>) {
  const { t } = useTranslation(['legal', 'common']);
  if (!content) {
    return (
      <EmptyState
        illustration="book"
        title={t('missing.title')}
        message={t('missing.message')}
        action={{ label: t('common:back'), onPress: goBack }}
      />
    );
  }
  const updateNote = escapeHtml(t('updated', { date: formatDate(content.updatedAt) }));
  return <HtmlReader label={title} html={`${content.html}<p><small>${updateNote}</small></p>`} />;
}
