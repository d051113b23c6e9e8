import {
  bigint,
  boolean,
  customType,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Makes a row follow its listing through a rename or a delisting. */
export const CASCADE = { onDelete: 'cascade', onUpdate: 'cascade' } as const;

export const listings = pgTable(
  'listings',
  {
    symbol: text().primaryKey(),
    ticker: text().notNull(),
    market: text().notNull(),
    exchange: text().notNull(),
    name: text().notNull(),
    currency: text().notNull(),
    sector: text(),
    industry: text(),
    /** In the major unit of `currency`. */
    marketCap: doublePrecision(),
    isSample: boolean().notNull(),
  },
  (table) => [index('listings_market_index').on(table.market)],
);

/** One row per stock, because every reader needs a stock's whole history. */
export const priceHistories = pgTable('price_histories', {
  symbol: text()
    .primaryKey()
    .references(() => listings.symbol, CASCADE),
  /** The bars of closed sessions, before split repair, in the format of bar-encoding.ts. */
  bars: bytea().notNull(),
  /** False until the provider's history is stored, and again after a split. */
  isBackfilled: boolean().notNull(),
});

/** The latest delayed quote of each stock that has been refreshed during a session. */
export const liveQuotes = pgTable('live_quotes', {
  symbol: text()
    .primaryKey()
    .references(() => listings.symbol, CASCADE),
  sessionDate: date().notNull(),
  quotedAt: timestamp({ withTimezone: true }).notNull(),
  price: doublePrecision().notNull(),
  open: doublePrecision(),
  high: doublePrecision(),
  low: doublePrecision(),
  volume: bigint({ mode: 'number' }).notNull(),
});

/** Has no foreign key, because a split may be recorded before its market's listings. */
export const splits = pgTable(
  'splits',
  {
    symbol: text().notNull(),
    date: date().notNull(),
    newShares: doublePrecision().notNull(),
    oldShares: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.symbol, table.date] })],
);

export const fxRates = pgTable('fx_rates', {
  /** A major unit: `GBP`, never `GBX`. */
  currency: text().primaryKey(),
  unitsPerUsd: doublePrecision().notNull(),
});

export const symbolRenames = pgTable('symbol_renames', {
  oldSymbol: text().primaryKey(),
  /** The current symbol, also after several renames. */
  newSymbol: text().notNull(),
  date: date().notNull(),
});

/** An exchange has a row once one of its sessions has been loaded completely. */
export const exchangeSessions = pgTable('exchange_sessions', {
  exchange: text().primaryKey(),
  latestSessionDate: date().notNull(),
  /** The number of stocks with a bar in that session. */
  barCount: integer().notNull(),
});

/** Has a row once the initial load is complete. */
export const initialLoad = pgTable('initial_load', {
  isComplete: boolean().primaryKey(),
});
