import type { Article, Pest } from '@cranny/api-client';

import { formatDate } from '@/lib/format';
import { i18n } from '@/lib/i18n';

import { escapeHtml } from './html';

function buildHeader(article: Article): string {
  const readingTime = i18n.t('guides:readingTime', { minutes: article.readingMinutes });
  const coverClass = article.kind === 'ebook' ? 'cover portrait' : 'cover';
  return `<header>
    <img class="${coverClass}" src="${escapeHtml(article.coverUrl)}" alt="">
    <p class="byline">${readingTime} · ${formatDate(article.publishedAt)}</p>
    <h1>${escapeHtml(article.title)}</h1>
    <p class="summary">${escapeHtml(article.summary)}</p>
  </header>`;
}

function buildPestLinks(pests: Pest[]): string {
  if (pests.length === 0) return '';
  const links = pests.map(
    ({ id, name, plateUrl }) =>
      `<a href="/pest/${escapeHtml(id)}"><img src="${escapeHtml(plateUrl)}" alt="">${escapeHtml(name)}</a>`,
  );
  return `<h2>${i18n.t('guides:relatedPests')}</h2><nav>${links.join('')}</nav>`;
}

/** The fragment that the reader shows: cover and title, the body, and links to `pests`. */
export function buildArticleHtml(article: Article, pests: Pest[]): string {
  const footer = `<footer>${i18n.t('guides:authorship')}</footer>`;
  return [buildHeader(article), article.bodyHtml, buildPestLinks(pests), footer].join('');
}
