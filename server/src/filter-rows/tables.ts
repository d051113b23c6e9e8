import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  date,
  doublePrecision,
  index,
  pgEnum,
  pgTable,
  smallint,
  text,
} from 'drizzle-orm/pg-core';

import { quotes } from '../quotes/tables.js';
import { liquidityGradeSchema } from '../risk/schemas.js';
import { CAP_TIERS } from './cap-tiers.js';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

export const capTierEnum = pgEnum('cap_tier', CAP_TIERS);
export const liquidityGradeEnum = pgEnum('liquidity_grade', liquidityGradeSchema.enum);

/**
 * The part of each quote that the screener, movers and search filter and sort by. It is small
 * enough to stay in PostgreSQL's default buffer cache, which `quotes` is not. Fixed-width columns
 * come first, because a scan decodes a row up to the last column that it needs.
 */
export const filterRows = pgTable(
  'filter_rows',
  {
    volume: bigint({ mode: 'number' }).notNull(),
    capTier: capTierEnum().notNull(),
    /** The stock traded in the latest session, without an unverified gap. */
    isMoverEligible: boolean().notNull(),
    isNewHigh: boolean().notNull(),
    isNewLow: boolean().notNull(),
    hasRecentReverseSplit: boolean().notNull(),
    lastTradeDate: date(),
    liquidityGrade: liquidityGradeEnum(),
    priceUsd: doublePrecision(),
    dollarVolume: doublePrecision(),
    changePct: doublePrecision(),
    relativeVolume: doublePrecision(),
    dayRangePct: doublePrecision(),
    rsi14: doublePrecision(),
    gapPct: doublePrecision(),
    pctBelowHigh52: doublePrecision(),
    marketCap: doublePrecision(),
    /** The sign of `price - sma50`. */
    sma50Sign: smallint(),
    country: text().notNull(),
    exchange: text().notNull(),
    sector: text(),
    industry: text(),
    symbol: text()
      .primaryKey()
      .references(() => quotes.symbol, { onDelete: 'cascade' }),
    symbolKey: text().notNull(),
    tickerKey: text().notNull(),
    nameWords: tsvector().notNull(),
  },
  (table) => {
    // An index that holds every column of a filter answers its count without the table.
    const commonColumns = [
      table.capTier,
      table.priceUsd,
      table.volume,
      table.lastTradeDate,
      table.liquidityGrade,
      table.sma50Sign,
      table.hasRecentReverseSplit,
    ] as const;
    return [
      // Screener counts
      index('filter_rows_cap_tier_index').on(...commonColumns),
      index('filter_rows_exchange_index').on(table.exchange, ...commonColumns),
      index('filter_rows_sector_index').on(table.sector, ...commonColumns, table.exchange),
      index('filter_rows_industry_index').on(
        table.industry,
        ...commonColumns,
        table.exchange,
        table.sector,
      ),
      // Sort orders, so that a page stops after its last row
      index('filter_rows_change_index').on(
        table.changePct.desc(),
        table.symbol,
        ...commonColumns,
        table.exchange,
        table.sector,
      ),
      index('filter_rows_relative_volume_index').on(table.relativeVolume.desc()),
      index('filter_rows_dollar_volume_index').on(table.dollarVolume.desc()),
      index('filter_rows_price_index').on(table.priceUsd.desc()),
      index('filter_rows_market_cap_index').on(table.marketCap.desc()),
      index('filter_rows_volume_index').on(table.volume.desc()),
      index('filter_rows_day_range_index').on(table.dayRangePct.desc()),
      index('filter_rows_rsi_index').on(table.rsi14.desc()),
      index('filter_rows_new_extreme_index')
        .on(table.changePct.desc())
        .where(sql`is_new_high or is_new_low`),
      // The counts of the long movers lists
      index('filter_rows_movers_index')
        .on(
          table.country,
          table.dollarVolume,
          table.priceUsd,
          table.changePct,
          table.dayRangePct,
          table.volume,
          table.lastTradeDate,
        )
        .where(sql`is_mover_eligible`),
      // The sector list and search
      index('filter_rows_classification_index').on(table.sector, table.industry),
      index('filter_rows_symbol_key_index').on(table.symbolKey.op('text_pattern_ops')),
      // Every search reads the whole pending list, so it is limited to 128 kB.
      index('filter_rows_name_words_index')
        .using('gin', table.nameWords)
        .with({ gin_pending_list_limit: 128 }),
    ];
  },
);

export type FilterRow = typeof filterRows.$inferSelect;
