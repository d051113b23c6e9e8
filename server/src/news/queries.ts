import { and, arrayContains, desc, eq, gt, or } from 'drizzle-orm';

import type { CoreDependencies } from '../dependencies.js';
import { getRedditRetentionStart, loadRedditFetchTime } from '../mentions/reddit-availability.js';
import type { NewsPage, NewsQuery } from './schemas.js';
import { newsItems } from './tables.js';

export async function listNews(
  { database, clock }: CoreDependencies,
  { symbol, source, limit, offset }: NewsQuery,
): Promise<NewsPage> {
  const now = clock.now();
  const condition = and(
    symbol === undefined
      ? eq(newsItems.isInMainFeed, true)
      : arrayContains(newsItems.symbols, [symbol]),
    source === undefined ? undefined : eq(newsItems.source, source),
    // An expired post stays hidden even while no worker runs to delete it.
    or(eq(newsItems.source, 'news'), gt(newsItems.publishedAt, getRedditRetentionStart(now))),
  );
  const [rows, totalCount, redditFetchTime] = await Promise.all([
    database
      .select()
      .from(newsItems)
      .where(condition)
      .orderBy(desc(newsItems.publishedAt), newsItems.id)
      .limit(limit)
      .offset(offset),
    database.$count(newsItems, condition),
    loadRedditFetchTime(database, now),
  ]);
  const items = rows.map(({ titleKey, isInMainFeed, publishedAt, ...item }) => ({
    ...item,
    publishedAt: publishedAt.toISOString(),
  }));
  return { items, totalCount, isRedditAvailable: redditFetchTime !== null };
}
