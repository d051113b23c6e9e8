import { doublePrecision, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

/** One row per country and combination of readings. `signalStatisticsSchema` has the units. */
export const signalStatistics = pgTable(
  'signal_statistics',
  {
    country: text().notNull(),
    /** The result of `getReadingsKey`. */
    readingsKey: text().notNull(),
    sampleCount: integer().notNull(),
    gainRate: doublePrecision().notNull(),
    baselineGainRate: doublePrecision().notNull(),
    medianReturnPct: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.country, table.readingsKey] })],
);
