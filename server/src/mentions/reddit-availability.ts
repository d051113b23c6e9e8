import { and, eq, gt, max } from 'drizzle-orm';

import type { Database } from '../database/client.js';
import { feedCursors } from '../news/tables.js';
import { subtractDuration } from '../time.js';

/** Reddit's Data API rules ask that stored content be purged within this time. */
const REDDIT_RETENTION = { hours: 48 };

/** Returns the time at or before which Reddit content has expired. */
export function getRedditRetentionStart(now: Date): Date {
  return subtractDuration(now, REDDIT_RETENTION);
}

/**
 * Returns the time of the latest successful poll, which is the age of `mentionCounts`. Null means
 * that Reddit is unavailable: it has never been read, or not within the retention time.
 */
export async function loadRedditFetchTime(database: Database, now: Date): Promise<Date | null> {
  const [row] = await database
    .select({ fetchedAt: max(feedCursors.fetchedAt) })
    .from(feedCursors)
    .where(
      and(
        eq(feedCursors.kind, 'subreddit'),
        gt(feedCursors.fetchedAt, getRedditRetentionStart(now)),
      ),
    );
  return row?.fetchedAt ?? null;
}
