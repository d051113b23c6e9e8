import { vi } from 'vitest';

import { newsItems } from '../src/news/tables.js';

let sequenceNumber = 0;

/** Each article has its own title and URL unless `fields` sets them. */
export function buildArticle({ publishedAt = '2026-07-10T20:00:00Z', ...fields } = {}) {
  sequenceNumber += 1;
  return {
    title: `Article ${sequenceNumber}`,
    url: `https://news.example/${sequenceNumber}`,
    symbols: ['ABCD.US'],
    publishedAt: new Date(publishedAt),
    ...fields,
  };
}

export function createNewsProviderStub(articles = []) {
  return { isSample: false, fetchNews: vi.fn(async () => articles) };
}

export function buildRedditComment({ createdAt = '2026-07-10T20:00:00Z', ...fields } = {}) {
  sequenceNumber += 1;
  return {
    id: `t1_${sequenceNumber}`,
    text: '$ABCD',
    post: null,
    createdAt: new Date(createdAt),
    ...fields,
  };
}

export function buildRedditPost({ id = 't3_post', title = 'About $ABCD', ...fields } = {}) {
  const post = { title, url: `https://forum.example/${id}` };
  return buildRedditComment({ id, text: title, post, ...fields });
}

/** Returns `items` for every subreddit, with no gap since the requested time. */
export function createRedditProviderStub(items = []) {
  return {
    isSample: false,
    fetchItems: vi.fn(async (_subreddit, since) => ({ items, coveredSince: since })),
    fetchRemovedItemIds: vi.fn(async () => []),
  };
}

export async function insertNewsItems({ database }, items) {
  const rows = items.map((fields) => ({
    source: 'news',
    publisher: 'news.example',
    titleKey: fields.id,
    isInMainFeed: true,
    isSample: false,
    ...buildArticle(fields),
  }));
  await database.insert(newsItems).values(rows);
}
