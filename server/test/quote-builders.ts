import { storeQuotes } from '../src/quotes/store-quotes.js';
import type { QuoteRow } from '../src/quotes/tables.js';

/** Returns an unchanged Nasdaq stock that traded in the session of DEFAULT_TEST_TIME. */
export function buildQuoteRow({ symbol = 'TEST.US', ...fields }: Partial<QuoteRow> = {}): QuoteRow {
  return {
    symbol,
    ticker: symbol.slice(0, symbol.lastIndexOf('.')),
    name: 'Example Company',
    exchange: 'NASDAQ',
    country: 'US',
    currency: 'USD',
    sector: 'Healthcare',
    industry: 'Biotechnology',
    price: 2,
    priceUsd: fields.price ?? 2,
    open: 2,
    dayHigh: 2,
    dayLow: 2,
    previousClose: 2,
    changePct: 0,
    gapPct: 0,
    dayRangePct: 0,
    volume: 100_000,
    avgVolume20: 100_000,
    relativeVolume: 1,
    dollarVolume: 200_000,
    marketCap: 100_000_000,
    high52: 4,
    low52: 1,
    pctBelowHigh52: 50,
    isNewHigh: false,
    isNewLow: false,
    rsi14: 50,
    sma50: 2,
    macd: 0,
    macdSignal: 0,
    splits: [],
    hasUnverifiedGap: false,
    liquidityGrade: 'medium',
    riskFlags: [],
    sessionDate: '2026-07-10',
    lastTradeDate: '2026-07-10',
    isStale: false,
    quotedAt: new Date('2026-07-10T20:00:00Z'),
    fetchedAt: new Date('2026-07-10T20:30:00Z'),
    isSample: false,
    ...fields,
  };
}

export async function insertQuotes({ database }, rows: Partial<QuoteRow>[]) {
  await storeQuotes(database, rows.map(buildQuoteRow));
}

/** Returns the symbols of a list response, in order. */
export function getSymbols(response): string[] {
  return response.body.items.map(({ symbol }) => symbol);
}
