import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

import type { DailyBar } from '../providers/market-data-provider.js';
import { decodeBars } from './bar-encoding.js';
import { repairSplits } from './split-repair.js';
import { loadStocks, type LiveQuote, type StoredStock } from './stored-stocks.js';

interface PriceSeries {
  bars: DailyBar[];
  /** The source of the last bar; null when that is a daily bar. */
  liveQuote: LiveQuote | null;
}

/** A traded daily bar replaces the live quote of its session and of earlier ones. */
function isReplacedByBar({ sessionDate }: LiveQuote, lastBar: DailyBar | undefined): boolean {
  if (lastBar === undefined) {
    return false;
  }
  return sessionDate === lastBar.date ? lastBar.volume > 0 : sessionDate < lastBar.date;
}

function convertToBar({ sessionDate, price, open, high, low, volume }: LiveQuote): DailyBar {
  const prices = [price, open, high, low].filter((value) => value !== null);
  return {
    date: sessionDate,
    open: open ?? price,
    high: Math.max(...prices),
    low: Math.min(...prices),
    close: price,
    volume,
  };
}

/** Returns the stored bars and the live quote's, before split repair. */
export function appendLiveQuote({ history, liveQuote }: StoredStock): PriceSeries {
  const storedBars = decodeBars(history.bars);
  if (liveQuote === null || isReplacedByBar(liveQuote, storedBars.at(-1))) {
    return { bars: storedBars, liveQuote: null };
  }
  const earlierBars = storedBars.filter(({ date }) => date !== liveQuote.sessionDate);
  return { bars: [...earlierBars, convertToBar(liveQuote)], liveQuote };
}

export function buildPriceSeries(stock: StoredStock): PriceSeries {
  const { bars, liveQuote } = appendLiveQuote(stock);
  return { bars: repairSplits(bars, stock.splits), liveQuote };
}

/** Returns the bars that the stock's quote is derived from, or none for an unknown symbol. */
export async function loadDailyBars(database: NodePgDatabase, symbol: string): Promise<DailyBar[]> {
  const [stock] = await loadStocks(database, [symbol]);
  return stock ? buildPriceSeries(stock).bars : [];
}
