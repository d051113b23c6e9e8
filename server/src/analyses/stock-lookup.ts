import type { CoreDependencies } from '../dependencies.js';
import { loadDailyBars } from '../ingestion/stock-history.js';
import { QuoteReader } from '../quotes/quote-reader.js';
import { findQuoteByTicker } from '../search/queries.js';
import type { StockHistory } from './market-check.js';

/** Returns null when `ticker` is null or names no listing. */
export async function findStockHistory(
  dependencies: CoreDependencies,
  ticker: string | null,
): Promise<StockHistory | null> {
  if (ticker === null) {
    return null;
  }
  const quote = await findQuoteByTicker(new QuoteReader(dependencies), ticker);
  return quote && { quote, bars: await loadDailyBars(dependencies.database, quote.symbol) };
}
