import type { Quote } from '../src/api/types';
import { getTicker } from '../src/domain/symbol';

/** Returns a closing quote of 2026-07-10. `ticker` follows `symbol` unless it is given. */
export function buildQuote(fields: Partial<Quote> = {}): Quote {
  const symbol = fields.symbol ?? 'VRDQ.US';
  return {
    symbol,
    ticker: getTicker(symbol),
    name: 'Veridaq Therapeutics',
    exchange: 'NASDAQ',
    currency: 'USD',
    sector: 'Healthcare',
    industry: 'Biotechnology',
    price: 2.1,
    priceUsd: 2.1,
    open: 2,
    dayHigh: 2.2,
    dayLow: 1.9,
    previousClose: 2,
    changePct: 5,
    gapPct: 0,
    dayRangePct: 15,
    volume: 1_000_000,
    avgVolume20: 1_000_000,
    relativeVolume: 1,
    dollarVolume: 2_100_000,
    marketCap: 80_000_000,
    high52: 6,
    low52: 1,
    rsi14: 50,
    sma50: 2,
    macd: 0.02,
    macdSignal: 0.01,
    splits: [],
    hasUnverifiedGap: false,
    liquidityGrade: 'high',
    riskFlags: [],
    sessionDate: '2026-07-10',
    lastTradeDate: '2026-07-10',
    isStale: false,
    quotedAt: '2026-07-10T20:00:00.000Z',
    fetchedAt: '2026-07-10T20:20:00.000Z',
    isMarketOpen: false,
    isSample: false,
    ...fields,
  };
}
