import type { Database } from '../database/client.js';
import { repairSplits } from '../ingestion/split-repair.js';
import { buildPriceSeries } from '../ingestion/stock-history.js';
import { loadStocks } from '../ingestion/stored-stocks.js';
import { requireQuoteRow } from '../quotes/require-quote.js';
import { buildDailySeries, extendHistory } from './daily-series.js';
import { buildIntradaySeries, type IntradayRange } from './intraday-series.js';
import { adjustIntradayBars } from './intraday-splits.js';
import type { ProviderBars } from './provider-bars.js';
import type { CandleRange, CandleSeries } from './schemas.js';

/** For an intraday range, `monthCount` is the span of the daily candles that may replace it. */
const RANGES: Record<CandleRange, { monthCount: number; intraday?: IntradayRange }> = {
  '1d': { monthCount: 1, intraday: { interval: '5m', sessionCount: 1 } },
  '5d': { monthCount: 1, intraday: { interval: '1h', sessionCount: 5 } },
  '1mo': { monthCount: 1 },
  '3mo': { monthCount: 3 },
  '6mo': { monthCount: 6 },
  '1y': { monthCount: 12 },
  '5y': { monthCount: 60 },
};

export async function loadCandleSeries(
  database: Database,
  providerBars: ProviderBars,
  symbol: string,
  range: CandleRange,
): Promise<CandleSeries> {
  const [quote, [stock]] = await Promise.all([
    requireQuoteRow(database, symbol),
    loadStocks(database, [symbol]),
  ]);
  const storedBars = stock ? buildPriceSeries(stock).bars : [];
  const { monthCount, intraday } = RANGES[range];

  if (intraday) {
    const bars = await providerBars.fetchIntradayBars(quote, intraday.interval);
    const series = buildIntradaySeries(
      adjustIntradayBars(bars, quote, storedBars),
      quote,
      intraday,
    );
    return series ?? buildDailySeries(storedBars, quote.sessionDate, monthCount);
  }
  const longHistory = range === '5y' ? await providerBars.fetchLongHistory(quote) : [];
  const bars = extendHistory(storedBars, repairSplits(longHistory, stock?.splits ?? []));
  return buildDailySeries(bars, quote.sessionDate, monthCount);
}
