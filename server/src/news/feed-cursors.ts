import { eq, sql } from 'drizzle-orm';
import type { DurationLike } from 'luxon';

import type { Database } from '../database/client.js';
import { subtractDuration } from '../time.js';
import { feedCursors } from './tables.js';

type FeedCursor = typeof feedCursors.$inferSelect;

export async function loadFeedCursors(
  database: Database,
  kind: FeedCursor['kind'],
): Promise<FeedCursor[]> {
  return database.select().from(feedCursors).where(eq(feedCursors.kind, kind));
}

/** Records a fetched interval. It extends the stored one, or replaces it when there is a gap. */
export async function storeFeedCursor(database: Database, cursor: FeedCursor): Promise<void> {
  await database
    .insert(feedCursors)
    .values(cursor)
    .onConflictDoUpdate({
      target: [feedCursors.kind, feedCursors.name],
      set: {
        fetchedAt: cursor.fetchedAt,
        coveredSince: sql`case when excluded.covered_since > ${feedCursors.fetchedAt}
          then excluded.covered_since
          else least(excluded.covered_since, ${feedCursors.coveredSince}) end`,
      },
    });
}

/** Returns where a fetch resumes: `overlap` before the previous one, and not before `earliestTime`. */
export function getResumeTime(
  cursor: FeedCursor | undefined,
  overlap: DurationLike,
  earliestTime: Date,
): Date {
  if (cursor === undefined) {
    return earliestTime;
  }
  const resumeTime = subtractDuration(cursor.fetchedAt, overlap);
  return resumeTime > earliestTime ? resumeTime : earliestTime;
}
