import { boolean, doublePrecision, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { CASCADE, listings } from '../ingestion/tables.js';
import type { RiskFlag } from './schemas.js';

/** The evidence for a quote's grade and flag codes, written in the same transaction as the quote. */
export const riskAssessments = pgTable('risk_assessments', {
  symbol: text()
    .primaryKey()
    .references(() => listings.symbol, CASCADE),
  medianDollarVolume: doublePrecision(),
  flags: jsonb().$type<RiskFlag[]>().notNull(),
  /** True when only the news decides whether `spikeWithoutNews` is raised. */
  hasPriceSpike: boolean().notNull(),
});

export type RiskAssessment = typeof riskAssessments.$inferSelect;
