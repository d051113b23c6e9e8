import { boolean, index, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';

export const NEWS_SOURCES = ['news', 'reddit'] as const;

/** Articles and Reddit posts. It holds no author and no body text. */
export const newsItems = pgTable(
  'news_items',
  {
    /** The hash of an article's URL, or the fullname of a Reddit post. */
    id: text().primaryKey(),
    source: text({ enum: NEWS_SOURCES }).notNull(),
    title: text().notNull(),
    url: text().notNull(),
    /** The host name of an article, or `r/<subreddit>`. */
    publisher: text().notNull(),
    symbols: text().array().notNull(),
    publishedAt: timestamp({ withTimezone: true }).notNull(),
    /** The title without case, spaces and punctuation, which copies of an item share. */
    titleKey: text().notNull(),
    /** False when the item is listed only under its symbols, because they are all large stocks. */
    isInMainFeed: boolean().notNull(),
    isSample: boolean().notNull(),
  },
  (table) => [
    index('news_items_feed_index').on(table.isInMainFeed, table.publishedAt, table.source),
    index('news_items_title_key_index').on(table.titleKey),
    index('news_items_symbols_index').using('gin', table.symbols),
  ],
);

export type NewsItemRow = typeof newsItems.$inferSelect;

/** The interval that each feed has been read for without a gap. */
export const feedCursors = pgTable(
  'feed_cursors',
  {
    kind: text({ enum: ['marketNews', 'symbolNews', 'subreddit'] }).notNull(),
    /** The symbol or the subreddit; empty for `marketNews`. */
    name: text().notNull(),
    coveredSince: timestamp({ withTimezone: true }).notNull(),
    fetchedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.name] })],
);
