import type { Article } from '@cranny/api-client';

import { buildArticleHtml } from './articleHtml';

test('keeps markup in a title as text', () => {
  const article = {
    kind: 'article',
    title: '<b>Ants</b> & bees',
    summary: '',
    bodyHtml: '',
    coverUrl: '/assets/cover',
    readingMinutes: 3,
    publishedAt: '2026-05-01T00:00:00Z',
  } as Article;
  expect(buildArticleHtml(article, [])).toContain(
    '<h1>&#60;b&#62;Ants&#60;/b&#62; &#38; bees</h1>',
  );
});
