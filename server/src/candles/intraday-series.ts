import { getMarketCode } from '../exchanges/exchanges.js';
import { getMarketDate } from '../exchanges/trading-calendar.js';
import type { IntradayBar, IntradayInterval } from '../providers/market-data-provider.js';
import type { QuoteRow } from '../quotes/tables.js';
import { MINUTE_MS } from '../time.js';
import { INTERVAL_MINUTE_COUNTS } from './intervals.js';
import type { Candle, CandleSeries } from './schemas.js';

export interface IntradayRange {
  interval: IntradayInterval;
  sessionCount: number;
}

/**
 * Returns the bars that replace `lastBar` so that the series ends at the quote's price. A quote
 * after that bar's interval gets a bar of its own, whose range and volume are unknown.
 */
function followQuote(
  lastBar: IntradayBar,
  { price, quotedAt }: QuoteRow,
  interval: IntradayInterval,
): IntradayBar[] {
  const intervalMs = INTERVAL_MINUTE_COUNTS[interval] * MINUTE_MS;
  const lastStartMs = lastBar.startTime.getTime();
  const intervalOffset = Math.ceil((quotedAt.getTime() - lastStartMs) / intervalMs) - 1;
  if (intervalOffset === 0) {
    const { high, low } = lastBar;
    return [{ ...lastBar, high: Math.max(high, price), low: Math.min(low, price), close: price }];
  }
  const startTime = new Date(lastStartMs + intervalOffset * intervalMs);
  return [lastBar, { startTime, open: price, high: price, low: price, close: price, volume: 0 }];
}

function convertToCandle({ startTime, ...bar }: IntradayBar): Candle {
  return { time: startTime.toISOString(), ...bar };
}

/**
 * Returns null when no bar precedes the quote. The range counts only sessions that have provider
 * bars, because a provider may publish a session's bars hours after its close.
 */
export function buildIntradaySeries(
  providerBars: IntradayBar[],
  quote: QuoteRow,
  { interval, sessionCount }: IntradayRange,
): CandleSeries | null {
  const market = getMarketCode(quote.symbol);
  const getSessionDate = (bar: IntradayBar): string => getMarketDate(market, bar.startTime);
  const earlierBars = providerBars.filter(({ startTime }) => startTime < quote.quotedAt);
  const [firstDate] = [...new Set(earlierBars.map(getSessionDate))].slice(-sessionCount);
  const lastBar = earlierBars.at(-1);
  if (firstDate === undefined || lastBar === undefined) {
    return null;
  }
  const bars = [...earlierBars.slice(0, -1), ...followQuote(lastBar, quote, interval)];
  return {
    items: bars.filter((bar) => getSessionDate(bar) >= firstDate).map(convertToCandle),
    warmupItems: bars.filter((bar) => getSessionDate(bar) < firstDate).map(convertToCandle),
    interval,
  };
}
