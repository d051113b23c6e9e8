import {
  bigint,
  boolean,
  date,
  doublePrecision,
  jsonb,
  pgTable,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';

import type { LiquidityGrade, RiskFlagCode } from '../risk/schemas.js';
import type { Quote } from './schemas.js';

/** One row per stock, derived by ingestion. `quoteSchema` describes the columns that it shares. */
export const quotes = pgTable('quotes', {
  symbol: text().primaryKey(),
  ticker: text().notNull(),
  name: text().notNull(),
  exchange: text().notNull(),
  /** ISO 3166-1 alpha-2 code of the exchange's country. */
  country: text().notNull(),
  currency: text().notNull(),
  sector: text(),
  industry: text(),
  price: doublePrecision().notNull(),
  priceUsd: doublePrecision(),
  open: doublePrecision(),
  dayHigh: doublePrecision(),
  dayLow: doublePrecision(),
  previousClose: doublePrecision(),
  changePct: doublePrecision(),
  gapPct: doublePrecision(),
  dayRangePct: doublePrecision(),
  volume: bigint({ mode: 'number' }).notNull(),
  avgVolume20: doublePrecision(),
  relativeVolume: doublePrecision(),
  dollarVolume: doublePrecision(),
  marketCap: doublePrecision(),
  high52: doublePrecision(),
  low52: doublePrecision(),
  /** 0 at or above `high52`. */
  pctBelowHigh52: doublePrecision(),
  /** `price >= high52`, unless the last 15 closes are equal. */
  isNewHigh: boolean().notNull(),
  /** `price <= low52`, unless the last 15 closes are equal. */
  isNewLow: boolean().notNull(),
  rsi14: doublePrecision(),
  sma50: doublePrecision(),
  macd: doublePrecision(),
  macdSignal: doublePrecision(),
  splits: jsonb().$type<Quote['splits']>().notNull(),
  hasUnverifiedGap: boolean().notNull(),
  liquidityGrade: text().$type<LiquidityGrade>(),
  riskFlags: text().array().$type<RiskFlagCode[]>().notNull(),
  sessionDate: date().notNull(),
  lastTradeDate: date(),
  isStale: boolean().notNull(),
  quotedAt: timestamp({ withTimezone: true }).notNull(),
  fetchedAt: timestamp({ withTimezone: true }).notNull(),
  isSample: boolean().notNull(),
});

export type QuoteRow = typeof quotes.$inferSelect;
