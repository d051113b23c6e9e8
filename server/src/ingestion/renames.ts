import { and, eq, lt, lte, type SQL } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

import type { CoreDependencies } from '../dependencies.js';
import type { Split, SymbolRename } from '../providers/market-data-provider.js';
import { quotes } from '../quotes/tables.js';
import { resetHistories } from './daily-bars.js';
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

async function moveSplits(
  { database }: MarketTransaction,
  condition: SQL | undefined,
  newSymbol: string,
): Promise<void> {
  for (const split of await database.delete(splits).where(condition).returning()) {
    await database
      .insert(splits)
      .values({ ...split, symbol: newSymbol })
      .onConflictDoNothing();
  }
}

async function applyRename(
  transaction: MarketTransaction,
  { oldSymbol, newSymbol, date }: SymbolRename,
): Promise<void> {
  const { database, market } = transaction;
  const hasOldSymbol = eq(splits.symbol, oldSymbol);
  if ((await database.$count(listings, eq(listings.symbol, newSymbol))) === 0) {
    await database
      .update(listings)
      .set({ symbol: newSymbol, ticker: newSymbol.slice(0, -`.${market}`.length) })
      .where(eq(listings.symbol, oldSymbol));
    await database.delete(quotes).where(eq(quotes.symbol, oldSymbol));
    await moveSplits(transaction, hasOldSymbol, newSymbol);
  } else {
    await moveSplits(transaction, and(hasOldSymbol, lte(splits.date, date)), newSymbol);
  }
  // Bars that arrived under the new symbol before it was listed were not stored.
  await resetHistories(database, [newSymbol]);
  await recomputeQuotes(transaction, [newSymbol]);
}

/**
 * Records each rename and moves the stock's data to its new symbol. Call it before
 * `storeListings`: once the new symbol is listed, the old one may belong to another company, so
 * only the splits up to the rename are moved.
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
      if (await recordRename(transaction, rename)) {
        await applyRename(transaction, rename);
      }
    }
  });
}

/** Moves each split up to a rename to the new symbol, because a provider may list either one. */
export async function applyRenamesToSplits(
  database: NodePgDatabase,
  fetchedSplits: Split[],
): Promise<Split[]> {
  const renames = await database.select().from(symbolRenames);
  const renamesByOldSymbol = new Map(renames.map((rename) => [rename.oldSymbol, rename]));
  return fetchedSplits.map((split) => {
    const rename = renamesByOldSymbol.get(split.symbol);
    return rename && split.date <= rename.date ? { ...split, symbol: rename.newSymbol } : split;
  });
}
