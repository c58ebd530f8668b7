import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui';
import { useArticlesQuery } from '@/lib/guides/queries';

import { ArticleRow } from './ArticleRow';

export function RelatedGuides({ pestId }: { pestId: string }) {
  const { t } = useTranslation('pests');
  const { data: articles = [] } = useArticlesQuery();
  const relatedArticles = articles.filter(({ pestIds }) => pestIds.includes(pestId));
  if (relatedArticles.length === 0) return null;
  return (
    <Section title={t('sections.guides')}>
      {relatedArticles.map((article) => (
        <ArticleRow key={article.id} article={article} />
      ))}
    </Section>
  );
}
