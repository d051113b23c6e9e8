import { pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/** The latest failed history request of each symbol that has had one. */
export const historyFailures = pgTable('history_failures', {
  symbol: text().primaryKey(),
  failedAt: timestamp({ withTimezone: true }).notNull(),
});
