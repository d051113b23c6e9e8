import { date, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

/** The calls that all processes have made to outside services, by UTC day and budget. */
export const callUsage = pgTable(
  'call_usage',
  {
    date: date().notNull(),
    budget: text().notNull(),
    callCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.date, table.budget] })],
);
