import { createHash } from 'node:crypto';

import type { NewsArticle } from '../providers/market-data-provider.js';
import type { FetchedNewsItem } from './store-items.js';

const ID_LENGTH = 24;
const WEB_PROTOCOLS = ['http:', 'https:'];

/** Hashes the URL without the parts that differ between links to the same page. */
function createArticleId({ host, pathname, searchParams }: URL): string {
  const parameters = [...searchParams].filter(([name]) => !name.startsWith('utm_'));
  const page = JSON.stringify([host, pathname, parameters]);
  return createHash('sha256').update(page).digest('hex').slice(0, ID_LENGTH);
}

/** Omits an article whose link is not an http or https URL. */
export function convertArticles(articles: NewsArticle[], isSample: boolean): FetchedNewsItem[] {
  return articles.flatMap((article) => {
    const url = URL.parse(article.url);
    if (url === null || !WEB_PROTOCOLS.includes(url.protocol)) {
      return [];
    }
    const publisher = url.hostname.replace(/^www\./, '');
    return {
      ...article,
      id: createArticleId(url),
      source: 'news',
      url: url.href,
      publisher,
      isSample,
    };
  });
}
