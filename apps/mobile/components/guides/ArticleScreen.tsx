import type { Article } from '@cranny/api-client';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionBar, EmptyState, QueryState, Screen, StackHeader } from '@/components/ui';
import { buildArticleHtml } from '@/lib/guides/articleHtml';
import { useArticlesQuery } from '@/lib/guides/queries';
import { usePests } from '@/lib/pests/queries';

import { EbookActions } from './EbookActions';
import { HtmlReader } from './HtmlReader';
import { ReaderSkeleton } from './ReaderSkeleton';

export function ArticleScreen() {
  const { t } = useTranslation('guides');
  const { id } = useLocalSearchParams<{ id: string }>();
  const articlesQuery = useArticlesQuery();
  const article = articlesQuery.data?.find((candidate) => candidate.id === id);
  return (
    <Screen>
      <StackHeader title={article && t(`kinds.${article.kind}`)} />
      <QueryState query={articlesQuery} skeleton={<ReaderSkeleton />}>
        {() =>
          article ? (
            <ArticleReader article={article} />
          ) : (
            <EmptyState
              illustration="book"
              title={t('notFound.title')}
              message={t('notFound.message')}
              action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/guides') }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

function ArticleReader({ article }: { article: Article }) {
  const pests = usePests(article.pestIds);
  const { id, title, pdfUrl } = article;
  return (
    <>
      <HtmlReader label={title} html={buildArticleHtml(article, pests)} />
      {pdfUrl ? (
        <ActionBar isStacked>
          <EbookActions ebook={{ id, pdfUrl }} downloadVariant="primary" />
        </ActionBar>
      ) : null}
    </>
  );
}
