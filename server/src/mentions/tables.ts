import { index, integer, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';

/** One row per symbol per Reddit post or comment. It holds no author and no text. */
export const redditMentions = pgTable(
  'reddit_mentions',
  {
    itemId: text().notNull(),
    symbol: text().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.itemId, table.symbol] }),
    index('reddit_mentions_created_at_index').on(table.createdAt),
  ],
);

/**
 * The totals at the latest successful poll. They are stored rather than counted per request, so
 * that they do not decay to 0 while Reddit is unreachable.
 */
export const mentionCounts = pgTable('mention_counts', {
  symbol: text().primaryKey(),
  /** Mentions in the 24 hours before the poll; always above 0. */
  mentions: integer().notNull(),
  /** `mentions` minus those of the 24 hours before; null until that window is fully covered. */
  change24h: integer('change_24h'),
});
