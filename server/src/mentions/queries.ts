import type { Database } from '../database/client.js';
import { loadRedditFetchTime } from './reddit-availability.js';
import { mentionCounts } from './tables.js';

export interface MentionWindows {
  mentions: number;
  /** Mentions in the 24 hours before; null until that window is fully covered. */
  previousMentions: number | null;
}

/** Returns the symbols mentioned in the latest 24 hours; none while Reddit is unavailable. */
export async function loadMentionWindows(
  database: Database,
  now: Date,
): Promise<Map<string, MentionWindows>> {
  if ((await loadRedditFetchTime(database, now)) === null) {
    return new Map();
  }
  const rows = await database.select().from(mentionCounts);
  return new Map(
    rows.map(({ symbol, mentions, change24h }) => [
      symbol,
      { mentions, previousMentions: change24h === null ? null : mentions - change24h },
    ]),
  );
}
