import { eq, lt } from 'drizzle-orm';

import type { CoreDependencies } from '../dependencies.js';
import type { SymbolRename } from '../providers/market-data-provider.js';
import { quotes } from '../quotes/tables.js';
import { runMarketTransactions, type MarketTransaction } from './market-transaction.js';
import { listings, splits, symbolRenames } from './tables.js';
import { recomputeQuotes } from './update-stocks.js';

/** Returns false when this rename, or a later one of `oldSymbol`, is already on record. */
async function recordRename(
  { database }: MarketTransaction,
  { oldSymbol, newSymbol, date }: SymbolRename,
): Promise<boolean> {
  const recordedRows = await database
    .insert(symbolRenames)
    .values({ oldSymbol, newSymbol, date })
    .onConflictDoUpdate({
      target: symbolRenames.oldSymbol,
      set: { newSymbol, date },
      setWhere: lt(symbolRenames.date, date),
    })
    .returning();
  if (recordedRows.length === 0) {
    return false;
  }
  await database
    .update(symbolRenames)
    .set({ newSymbol })
    .where(eq(symbolRenames.newSymbol, oldSymbol));
  return true;
}

async function moveStock(
  transaction: MarketTransaction,
  { oldSymbol, newSymbol }: SymbolRename,
): Promise<void> {
  const { database, market } = transaction;
  const ticker = newSymbol.slice(0, -`.${market}`.length);
  await database
    .update(listings)
    .set({ symbol: newSymbol, ticker })
    .where(eq(listings.symbol, oldSymbol));
  const oldSplits = await database.delete(splits).where(eq(splits.symbol, oldSymbol)).returning();
  for (const split of oldSplits) {
    await database
      .insert(splits)
      .values({ ...split, symbol: newSymbol })
      .onConflictDoNothing();
  }
  await database.delete(quotes).where(eq(quotes.symbol, oldSymbol));
  await recomputeQuotes(transaction, [newSymbol]);
}

/**
 * Records each rename and moves the stock's data to its new symbol. Call it before
 * `storeListings`: once the new symbol is listed, the old one may belong to another company, so
 * nothing is moved.
 */
export async function storeSymbolRenames(
  dependencies: CoreDependencies,
  renames: SymbolRename[],
): Promise<void> {
  const items = renames
    .map((rename) => ({ ...rename, symbol: rename.newSymbol }))
    .sort((left, right) => left.date.localeCompare(right.date));
  await runMarketTransactions(dependencies, items, async (transaction, marketRenames) => {
    for (const rename of marketRenames) {
      const isNew = await recordRename(transaction, rename);
      const isListed = eq(listings.symbol, rename.newSymbol);
      if (isNew && (await transaction.database.$count(listings, isListed)) === 0) {
        await moveStock(transaction, rename);
      }
    }
  });
}
