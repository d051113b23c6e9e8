import { desc, eq } from 'drizzle-orm';

import type { Database } from '../database/client.js';
import type { CoreDependencies } from '../dependencies.js';
import { loadRedditFetchTime } from './reddit-availability.js';
import type { MentionPage, MentionQuery } from './schemas.js';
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

export async function listMentionCounts(
  { database, clock }: CoreDependencies,
  { symbol, limit, offset }: MentionQuery,
): Promise<MentionPage> {
  const fetchedAt = (await loadRedditFetchTime(database, clock.now()))?.toISOString();
  if (fetchedAt === undefined) {
    return { items: [], totalCount: 0, isAvailable: false };
  }
  const condition = symbol === undefined ? undefined : eq(mentionCounts.symbol, symbol);
  const [rows, totalCount] = await Promise.all([
    database
      .select()
      .from(mentionCounts)
      .where(condition)
      .orderBy(desc(mentionCounts.mentions), mentionCounts.symbol)
      .limit(limit)
      .offset(offset),
    database.$count(mentionCounts, condition),
  ]);
  return {
    items: rows.map((row) => ({ ...row, window: '24h', fetchedAt })),
    totalCount,
    isAvailable: true,
  };
}
