import { listSymbols, splitIntoBatches } from '../collections.js';
import { upsertChangedRows } from '../database/bulk-sql.js';
import type { CoreDependencies } from '../dependencies.js';
import { storeQuotes } from '../quotes/store-quotes.js';
import { riskAssessments } from '../risk/tables.js';
import { copyHistories } from './copy-histories.js';
import { deriveRows } from './derive-quote.js';
import { runMarketTransactions, type MarketTransaction } from './market-transaction.js';
import { loadStocks, STOCKS_PER_BATCH, type StoredStock } from './stored-stocks.js';
import { listings, liveQuotes } from './tables.js';

/** The parts of a stock to replace. An absent part is not written. */
export type StockChanges = Partial<Pick<StoredStock, 'listing' | 'history' | 'liveQuote'>>;

async function storeChanges(
  { database }: MarketTransaction,
  changes: StockChanges[],
): Promise<void> {
  const listingRows = changes.flatMap(({ listing }) => listing ?? []);
  const liveQuoteRows = changes.flatMap(({ liveQuote }) => liveQuote ?? []);
  const histories = changes.flatMap(({ history }) => history ?? []);
  await upsertChangedRows(database, listings, listingRows);
  await upsertChangedRows(database, liveQuotes, liveQuoteRows);
  await copyHistories(database, histories);
}

async function storeDerivedRows(
  transaction: MarketTransaction,
  stocks: StoredStock[],
): Promise<void> {
  const rows = stocks.flatMap((stock) => deriveRows(stock, transaction) ?? []);
  const quoteRows = rows.map(({ quote }) => quote);
  const riskRows = rows.map(({ riskAssessment }) => riskAssessment);
  await storeQuotes(transaction.database, quoteRows);
  await upsertChangedRows(transaction.database, riskAssessments, riskRows);
}

/** Stores the changes to each listed stock of `symbols`, then its new quote and risk flags. */
export async function updateStocks(
  transaction: MarketTransaction,
  symbols: string[],
  getChanges: (stock: StoredStock) => StockChanges,
): Promise<void> {
  for (const batch of splitIntoBatches(symbols, STOCKS_PER_BATCH)) {
    const stocks = await loadStocks(transaction.database, batch);
    const changes = stocks.map(getChanges);
    await storeChanges(transaction, changes);
    const updatedStocks = stocks.map((stock, index) => ({ ...stock, ...changes[index] }));
    await storeDerivedRows(transaction, updatedStocks);
  }
}

/** Derives the quotes and risk flags of `symbols` again from their stored data. */
export async function recomputeQuotes(
  transaction: MarketTransaction,
  symbols: string[],
): Promise<void> {
  await updateStocks(transaction, symbols, () => ({}));
}

/** Runs `recomputeQuotes` for stocks of any markets, in one transaction per market. */
export async function recomputeStocks(
  dependencies: CoreDependencies,
  stocks: { symbol: string }[],
): Promise<void> {
  await runMarketTransactions(dependencies, stocks, (transaction, marketStocks) =>
    recomputeQuotes(transaction, listSymbols(marketStocks)),
  );
}
