import { eq, max, sql } from 'drizzle-orm';

import type { Database } from '../database/client.js';
import { subtractDuration } from '../time.js';
import { loadFeedCursors } from './feed-cursors.js';
import { newsItems } from './tables.js';

/** The market feed is polled every 15 minutes, so this allows a few failed polls. */
const MAX_FEED_LAG = { hours: 2 };

/** Returns the time of each symbol's latest article. Reddit posts are not articles. */
export async function loadLatestArticleTimes(database: Database): Promise<Map<string, Date>> {
  const rows = await database
    .select({
      symbol: sql<string>`unnest(${newsItems.symbols})`.as('symbol'),
      publishedAt: sql`${max(newsItems.publishedAt)}`.mapWith(newsItems.publishedAt),
    })
    .from(newsItems)
    .where(eq(newsItems.source, 'news'))
    .groupBy(({ symbol }) => symbol);
  return new Map(rows.map(({ symbol, publishedAt }) => [symbol, publishedAt]));
}

/**
 * Returns the time since which the market feed has been read without a gap, or null when the feed
 * is not current at `now`. The absence of an article is evidence only after that time.
 */
export async function loadNewsCoverageStart(database: Database, now: Date): Promise<Date | null> {
  const [cursor] = await loadFeedCursors(database, 'marketNews');
  if (cursor === undefined || cursor.fetchedAt < subtractDuration(now, MAX_FEED_LAG)) {
    return null;
  }
  return cursor.coveredSince;
}
