import { and, between, gt } from 'drizzle-orm';

import { splitIntoBatches } from '../batches.js';
import type { CoreDependencies } from '../dependencies.js';
import { getMarketDate } from '../exchanges/trading-calendar.js';
import type { DateRange, Split } from '../providers/market-data-provider.js';
import { equalsAny } from './bulk-sql.js';
import { listSymbols } from './collections.js';
import { resetHistories } from './daily-bars.js';
import { runMarketTransactions, type MarketTransaction } from './market-transaction.js';
import { isPositive } from './normalize-bars.js';
import { loadMarketSymbols } from './stored-stocks.js';
import { splits } from './tables.js';
import { recomputeQuotes } from './update-stocks.js';

/** A statement takes at most 65,535 parameters. */
const ROWS_PER_INSERT = 5000;

function isValidSplit({ newShares, oldShares }: Split): boolean {
  return isPositive(newShares) && isPositive(oldShares) && newShares !== oldShares;
}

async function storeMarketSplits(
  transaction: MarketTransaction,
  range: DateRange,
  marketSplits: Split[],
): Promise<void> {
  const { database, market, now } = transaction;
  const today = getMarketDate(market, now);
  const isInMarket = equalsAny(splits.symbol, await loadMarketSymbols(database, market));
  await database
    .delete(splits)
    .where(and(isInMarket, gt(splits.date, today), between(splits.date, range.from, range.to)));
  for (const batch of splitIntoBatches(marketSplits, ROWS_PER_INSERT)) {
    const newSplits = await database.insert(splits).values(batch).onConflictDoNothing().returning();
    const symbols = listSymbols(newSplits.filter(({ date }) => date <= today));
    await resetHistories(database, symbols);
    await recomputeQuotes(transaction, symbols);
  }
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
