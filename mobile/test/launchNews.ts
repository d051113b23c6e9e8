import type { NewsItem, NewsPage } from '../src/domain/news';
import { pressButton } from './interactions';
import { TestApp } from './TestApp';

export function buildNewsItem(fields: Partial<NewsItem> = {}): NewsItem {
  return {
    id: fields.title ?? 'article',
    source: 'news',
    title: 'Veridaq reports results',
    url: 'https://www.wire.example/results',
    publisher: 'wire.example',
    symbols: ['VRDQ.US'],
    publishedAt: '2026-07-10T20:30:00.000Z',
    isSample: false,
    ...fields,
  };
}

export function buildNewsPage(items: NewsItem[], fields: Partial<NewsPage> = {}): NewsPage {
  return { items, totalCount: items.length, isRedditAvailable: true, ...fields };
}

/** Opens the News screen. `response` is a page, or a function of the request's query. */
export async function launchNews(response) {
  const app = await TestApp.create();
  app.server.setResponse('/news', response);
  await app.launch();
  await pressButton('News');
  return app;
}
