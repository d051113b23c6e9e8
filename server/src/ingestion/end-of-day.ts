import { indexBySymbol } from '../collections.js';
import type { CoreDependencies } from '../dependencies.js';
import { getMarketDate } from '../exchanges/trading-calendar.js';
import type { EndOfDayBar } from '../providers/market-data-provider.js';
import { decodeBars } from './bar-encoding.js';
import { advanceExchangeSessions } from './exchange-sessions.js';
import { selectMarketCap } from './market-caps.js';
import { selectClosedBars, type MarketContext } from './market-context.js';
import { runMarketTransaction } from './market-transaction.js';
import { mergeBars } from './merge-bars.js';
import { convertToStoredScale } from './split-repair.js';
import { loadMarketSymbols, type StoredStock } from './stored-stocks.js';
import { updateStocks, type StockChanges } from './update-stocks.js';

function applyBar(stock: StoredStock, bar: EndOfDayBar, context: MarketContext): StockChanges {
  const { history, splits } = stock;
  const listing = { ...stock.listing, marketCap: selectMarketCap(stock, bar.marketCap, context) };
  const storedBars = decodeBars(history.bars);
  const today = getMarketDate(context.market, context.now);
  const bars = mergeBars(storedBars, [convertToStoredScale(bar, storedBars, splits, today)]);
  return bars.equals(history.bars) ? { listing } : { listing, history: { ...history, bars } };
}

/**
 * Stores one bulk day of a market: its bars, its market caps and the exchanges' latest sessions.
 * Every quote of the market is derived again, because a stock without a bar may now be stale.
 */
export async function storeEndOfDayBars(
  dependencies: CoreDependencies,
  market: string,
  bars: EndOfDayBar[],
): Promise<void> {
  await runMarketTransaction(dependencies, market, async (transaction) => {
    const symbols = await loadMarketSymbols(transaction.database, market);
    const barsBySymbol = indexBySymbol(selectClosedBars(bars, transaction));
    await updateStocks(await advanceExchangeSessions(transaction, bars), symbols, (stock) => {
      const bar = barsBySymbol.get(stock.listing.symbol);
      return bar ? applyBar(stock, bar, transaction) : {};
    });
  });
}
