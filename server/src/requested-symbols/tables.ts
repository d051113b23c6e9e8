import { pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/** The symbols that the worker refreshes first. It holds nothing about who requested them. */
export const requestedSymbols = pgTable('requested_symbols', {
  symbol: text().primaryKey(),
  requestedAt: timestamp({ withTimezone: true }).notNull(),
});
