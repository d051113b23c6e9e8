import { and, between, eq, gte } from 'drizzle-orm';

import { splitIntoBatches } from '../batches.js';
import type { CoreDependencies } from '../dependencies.js';
import { getMarketCode } from '../exchanges/exchanges.js';
import { getMarketDate } from '../exchanges/trading-calendar.js';
import type { DateRange, Split } from '../providers/market-data-provider.js';
import { listSymbols } from './collections.js';
import { resetHistories } from './daily-bars.js';
import { runMarketTransactions, type MarketTransaction } from './market-transaction.js';
import { isPositive } from './normalize-bars.js';
import { splits } from './tables.js';
import { recomputeQuotes } from './update-stocks.js';

/** A statement takes at most 65,535 parameters. */
const ROWS_PER_INSERT = 5000;

function isValidSplit({ newShares, oldShares }: Split): boolean {
  return isPositive(newShares) && isPositive(oldShares) && newShares !== oldShares;
}

function getSplitKey({ symbol, date, newShares, oldShares }: Split): string {
  return [symbol, date, newShares, oldShares].join(' ');
}

/** Deletes and returns the splits from today on that are within `range` but no longer listed. */
async function deleteWithdrawnSplits(
  { database, market, now }: MarketTransaction,
  range: DateRange,
  marketSplits: Split[],
): Promise<Split[]> {
  const listedKeys = new Set(marketSplits.map(getSplitKey));
  const scheduledSplits = await database
    .select()
    .from(splits)
    .where(
      and(gte(splits.date, getMarketDate(market, now)), between(splits.date, range.from, range.to)),
    );
  const withdrawnSplits = scheduledSplits.filter(
    (split) => getMarketCode(split.symbol) === market && !listedKeys.has(getSplitKey(split)),
  );
  for (const { symbol, date } of withdrawnSplits) {
    await database.delete(splits).where(and(eq(splits.symbol, symbol), eq(splits.date, date)));
  }
  return withdrawnSplits;
}

async function storeMarketSplits(
  transaction: MarketTransaction,
  range: DateRange,
  marketSplits: Split[],
): Promise<void> {
  const { database, market, now } = transaction;
  const withdrawnSplits = await deleteWithdrawnSplits(transaction, range, marketSplits);
  const newSplits: Split[] = [];
  for (const batch of splitIntoBatches(marketSplits, ROWS_PER_INSERT)) {
    newSplits.push(
      ...(await database.insert(splits).values(batch).onConflictDoNothing().returning()),
    );
  }
  const today = getMarketDate(market, now);
  await resetHistories(database, listSymbols(newSplits.filter(({ date }) => date <= today)));
  await recomputeQuotes(transaction, listSymbols([...withdrawnSplits, ...newSplits]));
}

/**
 * Stores the provider's splits for `range`. A market's scheduled splits are replaced, because a
 * company may postpone one. A new past split queues the stock's history to be fetched again.
 */
export async function storeSplits(
  dependencies: CoreDependencies,
  range: DateRange,
  fetchedSplits: Split[],
): Promise<void> {
  await runMarketTransactions(
    dependencies,
    fetchedSplits.filter(isValidSplit),
    (transaction, marketSplits) => storeMarketSplits(transaction, range, marketSplits),
  );
}
