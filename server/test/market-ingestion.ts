import { eq } from 'drizzle-orm';

import { groupBy } from '../src/collections.js';
import { getMarketCode } from '../src/exchanges/exchanges.js';
import { getHistoryRange, storeDailyBars } from '../src/ingestion/daily-bars.js';
import { storeEndOfDayBars } from '../src/ingestion/end-of-day.js';
import { storeListings } from '../src/ingestion/listings.js';
import { storeSplits } from '../src/ingestion/splits.js';
import { loadDailyBars } from '../src/ingestion/stock-history.js';
import { quotes } from '../src/quotes/tables.js';
import { buildBars, SESSION_DATE } from './bar-builders.js';

export const TEST_SYMBOL = 'TEST.US';
/** The Monday after SESSION_DATE. */
export const NEXT_SESSION_DATE = '2026-07-13';
export const DURING_NEXT_SESSION = '2026-07-13T15:00:00Z';
export const AFTER_NEXT_SESSION = '2026-07-13T21:00:00Z';

export function buildListing({ symbol = TEST_SYMBOL, ...fields } = {}) {
  const market = getMarketCode(symbol);
  return {
    symbol,
    ticker: symbol.slice(0, symbol.lastIndexOf('.')),
    exchange: market === 'US' ? 'NASDAQ' : market,
    name: 'Example Company',
    currency: 'USD',
    ...fields,
  };
}

export function buildEndOfDayBar({ date = NEXT_SESSION_DATE, close = 2, ...fields } = {}) {
  return { symbol: TEST_SYMBOL, marketCap: null, ...buildBars([close], date)[0], ...fields };
}

export function buildDelayedQuote({ price = 2, quotedAt = DURING_NEXT_SESSION, ...fields } = {}) {
  return {
    symbol: TEST_SYMBOL,
    quotedAt: new Date(quotedAt),
    price,
    open: price,
    high: price,
    low: price,
    volume: 100_000,
    ...fields,
  };
}

/**
 * Runs stocks through production ingestion up to SESSION_DATE. A stock has any listing fields, and
 * optional `bars`, `splits` and `marketCap`.
 */
export async function ingestStocks(dependencies, partialStocks = [{}]) {
  const stocks = partialStocks.map((fields) =>
    buildListing({ bars: buildBars([2, 2]), splits: [], marketCap: null, ...fields }),
  );
  const splits = stocks.flatMap(({ symbol, splits }) =>
    splits.map((split) => ({ symbol, ...split })),
  );
  await storeSplits(dependencies, getHistoryRange(dependencies.clock.now()), splits);
  for (const [market, listings] of groupBy(stocks, ({ symbol }) => getMarketCode(symbol))) {
    const endOfDayBars = listings
      .map(({ symbol, marketCap, bars }) => ({ symbol, marketCap, ...bars.at(-1) }))
      .filter(({ date }) => date === SESSION_DATE);
    await storeListings(dependencies, { market, listings, isSample: false });
    await storeDailyBars(dependencies, listings);
    await storeEndOfDayBars(dependencies, market, endOfDayBars);
  }
}

export async function findQuoteRow({ database }, symbol = TEST_SYMBOL) {
  const [row] = await database.select().from(quotes).where(eq(quotes.symbol, symbol));
  return row;
}

export async function loadCloses({ database }, symbol = TEST_SYMBOL) {
  return (await loadDailyBars(database, symbol)).map(({ close }) => close);
}
