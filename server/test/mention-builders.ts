import { mentionCounts } from '../src/mentions/tables.js';
import { feedCursors } from '../src/news/tables.js';

/** Stores `counts` as the result of a Reddit poll at the clock's time. */
export async function insertMentionCounts(
  { database, clock },
  counts: (typeof mentionCounts.$inferInsert)[],
) {
  await database.insert(feedCursors).values({
    kind: 'subreddit',
    name: 'pennystocks',
    coveredSince: clock.now(),
    fetchedAt: clock.now(),
  });
  for (const count of counts) {
    await database.insert(mentionCounts).values(count);
  }
}
