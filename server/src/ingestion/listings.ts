import { indexBySymbol } from '../collections.js';
import { equalsAny, upsertChangedRows } from '../database/bulk-sql.js';
import type { CoreDependencies } from '../dependencies.js';
import type { Listing } from '../providers/market-data-provider.js';
import { quotes } from '../quotes/tables.js';
import { runMarketTransaction, type MarketTransaction } from './market-transaction.js';
import { loadMarketSymbols } from './stored-stocks.js';
import { listings, splits } from './tables.js';
import { isTruncated } from './truncation.js';
import { recomputeQuotes } from './update-stocks.js';

interface MarketListings {
  market: string;
  /** Every common stock of the market. */
  listings: Listing[];
  isSample: boolean;
}

async function deleteStocks({ database }: MarketTransaction, symbols: string[]): Promise<void> {
  for (const table of [listings, quotes, splits]) {
    await database.delete(table).where(equalsAny(table.symbol, symbols));
  }
}

/** Adds and updates a market's listings, and deletes the stocks that are no longer listed. */
export async function storeListings(
  dependencies: CoreDependencies,
  { market, listings: currentListings, isSample }: MarketListings,
): Promise<void> {
  const listingsBySymbol = indexBySymbol(currentListings);
  const rows = [...listingsBySymbol.values()].map(
    ({ symbol, ticker, exchange, name, currency }) => ({
      symbol,
      ticker,
      market,
      exchange,
      // PostgreSQL cannot store a NUL character, and one would fail the whole market.
      name: name.replaceAll('\0', '').trim() || ticker,
      currency,
      isSample,
    }),
  );
  await runMarketTransaction(dependencies, market, async (transaction) => {
    const storedSymbols = await loadMarketSymbols(transaction.database, market);
    const absentSymbols = storedSymbols.filter((symbol) => !listingsBySymbol.has(symbol));
    if (isTruncated(storedSymbols.length - absentSymbols.length, storedSymbols.length)) {
      dependencies.logger.warn(
        { market, storedCount: storedSymbols.length, absentCount: absentSymbols.length },
        'Skipped the delistings of a truncated symbol list',
      );
    } else {
      await deleteStocks(transaction, absentSymbols);
    }
    const changedSymbols = await upsertChangedRows(transaction.database, listings, rows);
    await recomputeQuotes(transaction, changedSymbols);
  });
}
