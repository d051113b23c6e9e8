import { getMarketCode } from '../exchanges/exchanges.js';
import { getMarketDate } from '../exchanges/trading-calendar.js';
import { getPriceRatio } from '../ingestion/split-records.js';
import { rescaleBar } from '../ingestion/split-repair.js';
import type { DailyBar, IntradayBar } from '../providers/market-data-provider.js';
import type { QuoteRow } from '../quotes/tables.js';

function getLogDistance(price: number, otherPrice: number): number {
  return Math.abs(Math.log(price / otherPrice));
}

/**
 * Applies the quote's splits to the bars before them. A bar is left alone when it is nearer to its
 * session's repaired daily close as it is, so that a misdated record does not adjust it twice.
 */
export function adjustIntradayBars(
  bars: IntradayBar[],
  { symbol, splits }: QuoteRow,
  dailyBars: DailyBar[],
): IntradayBar[] {
  const dailyCloses = new Map(dailyBars.map(({ date, close }) => [date, close]));
  return bars.map((bar) => {
    const sessionDate = getMarketDate(getMarketCode(symbol), bar.startTime);
    const priceRatio = splits
      .filter(({ date }) => date > sessionDate)
      .reduce((ratio, split) => ratio * getPriceRatio(split), 1);
    const { date, ...adjustedBar } = rescaleBar({ ...bar, date: sessionDate }, priceRatio);
    const dailyClose = dailyCloses.get(sessionDate) ?? adjustedBar.close;
    const isAlreadyAdjusted =
      getLogDistance(bar.close, dailyClose) < getLogDistance(adjustedBar.close, dailyClose);
    return isAlreadyAdjusted ? bar : { ...adjustedBar, startTime: bar.startTime };
  });
}
