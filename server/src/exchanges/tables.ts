import { date, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

export const marketHolidays = pgTable(
  'market_holidays',
  {
    market: text().notNull(),
    date: date().notNull(),
    /** Local `HH:MM` on a half day; null when the market does not open. */
    earlyCloseTime: text(),
  },
  (table) => [primaryKey({ columns: [table.market, table.date] })],
);
