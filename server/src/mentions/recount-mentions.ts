import { gt, sql } from 'drizzle-orm';

import type { Database } from '../database/client.js';
import { loadFeedCursors } from '../news/feed-cursors.js';
import { subtractDuration } from '../time.js';
import { mentionCounts, redditMentions } from './tables.js';

const MENTION_WINDOW = { hours: 24 };

/** A subreddit that has failed for longer makes the latest window too low to compare. */
const MAX_SUBREDDIT_LAG = { hours: 1 };

/** Returns true when every subreddit read since `startTime` has no gap from then until `now`. */
async function isFullyCovered(database: Database, startTime: Date, now: Date): Promise<boolean> {
  const minFetchTime = subtractDuration(now, MAX_SUBREDDIT_LAG);
  return (await loadFeedCursors(database, 'subreddit'))
    .filter(({ fetchedAt }) => fetchedAt > startTime)
    .every(({ coveredSince, fetchedAt }) => coveredSince <= startTime && fetchedAt >= minFetchTime);
}

/** Replaces `mentionCounts` with the totals of the two windows that end at `now`. */
export async function recountMentions(database: Database, now: Date): Promise<void> {
  const windowStart = subtractDuration(now, MENTION_WINDOW);
  const previousWindowStart = subtractDuration(windowStart, MENTION_WINDOW);
  const isInWindow = gt(redditMentions.createdAt, windowStart);
  const mentions = sql<number>`count(*) filter (where ${isInWindow})`;
  const previousMentions = (await isFullyCovered(database, previousWindowStart, now))
    ? sql`count(*) filter (where not ${isInWindow})`
    : sql`null`;
  const totals = database
    .select({
      symbol: redditMentions.symbol,
      mentions: mentions.as('mentions'),
      change24h: sql<number | null>`${mentions} - ${previousMentions}`.as('change_24h'),
    })
    .from(redditMentions)
    .where(gt(redditMentions.createdAt, previousWindowStart))
    .groupBy(redditMentions.symbol)
    .having(gt(mentions, 0));

  await database.transaction(async (transaction) => {
    await transaction.delete(mentionCounts);
    await transaction.insert(mentionCounts).select(totals);
  });
}
