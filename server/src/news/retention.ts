import { and, eq, lte } from 'drizzle-orm';

import type { CoreDependencies } from '../dependencies.js';
import { getRedditRetentionStart, loadRedditFetchTime } from '../mentions/reddit-availability.js';
import { mentionCounts, redditMentions } from '../mentions/tables.js';
import { subtractDuration } from '../time.js';
import { feedCursors, newsItems } from './tables.js';

const ARTICLE_RETENTION = { days: 30 };

export function getArticleRetentionStart(now: Date): Date {
  return subtractDuration(now, ARTICLE_RETENTION);
}

async function deleteExpiredRedditData({ database, clock }: CoreDependencies): Promise<void> {
  const retentionStart = getRedditRetentionStart(clock.now());
  await database
    .delete(newsItems)
    .where(and(eq(newsItems.source, 'reddit'), lte(newsItems.publishedAt, retentionStart)));
  await database.delete(redditMentions).where(lte(redditMentions.createdAt, retentionStart));
  if ((await loadRedditFetchTime(database, clock.now())) === null) {
    await database.delete(mentionCounts);
  }
}

/** Needs no provider, so that stored Reddit content is also deleted after access ends. */
export async function deleteExpiredNewsAndMentions(dependencies: CoreDependencies): Promise<void> {
  const { database, clock } = dependencies;
  const retentionStart = getArticleRetentionStart(clock.now());
  await database.delete(newsItems).where(lte(newsItems.publishedAt, retentionStart));
  await database.delete(feedCursors).where(lte(feedCursors.fetchedAt, retentionStart));
  await deleteExpiredRedditData(dependencies);
}
