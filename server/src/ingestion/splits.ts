import { isDeepStrictEqual } from 'node:util';

import { and, between, eq, sql } from 'drizzle-orm';

import { listSymbols, splitIntoBatches } from '../collections.js';
import type { CoreDependencies } from '../dependencies.js';
import { getMarketDate } from '../exchanges/trading-calendar.js';
import type { DateRange, Split } from '../providers/market-data-provider.js';
import { resetHistories } from './daily-bars.js';
import { runMarketTransactions, type MarketTransaction } from './market-transaction.js';
import { isPositive } from './normalize-bars.js';
import { applyRenamesToSplits } from './renames.js';
import { splits } from './tables.js';
import { recomputeQuotes } from './update-stocks.js';

/** A statement takes at most 65,535 parameters. */
const ROWS_PER_INSERT = 5000;

function isValidSplit({ newShares, oldShares }: Split): boolean {
  return isPositive(newShares) && isPositive(oldShares) && newShares !== oldShares;
}

function getSplitKey({ symbol, date }: Split): string {
  return `${symbol} ${date}`;
}

function indexSplits(records: Split[]): Map<string, Split> {
  return new Map(records.map((split) => [getSplitKey(split), split]));
}

/** A past split stays, because a provider lists some splits for only a few days. */
async function deleteScheduledSplits(
  transaction: MarketTransaction,
  unlistedSplits: Split[],
): Promise<void> {
  const { database, market, now } = transaction;
  const scheduledSplits = unlistedSplits.filter(({ date }) => date >= getMarketDate(market, now));
  for (const { symbol, date } of scheduledSplits) {
    await database.delete(splits).where(and(eq(splits.symbol, symbol), eq(splits.date, date)));
  }
  await recomputeQuotes(transaction, listSymbols(scheduledSplits));
}

async function upsertSplits(transaction: MarketTransaction, changedSplits: Split[]): Promise<void> {
  const { database, market, now } = transaction;
  for (const batch of splitIntoBatches(changedSplits, ROWS_PER_INSERT)) {
    await database
      .insert(splits)
      .values(batch)
      .onConflictDoUpdate({
        target: [splits.symbol, splits.date],
        set: { newShares: sql`excluded.new_shares`, oldShares: sql`excluded.old_shares` },
      });
  }
  const effectiveSplits = changedSplits.filter(({ date }) => date <= getMarketDate(market, now));
  await resetHistories(database, listSymbols(effectiveSplits));
  await recomputeQuotes(transaction, listSymbols(changedSplits));
}

/**
 * Stores the provider's splits for `range`. A new or corrected past split queues the stock's
 * history to be fetched again. A scheduled split that is no longer listed was postponed and is
 * deleted, unless the response is empty.
 */
export async function storeSplits(
  dependencies: CoreDependencies,
  range: DateRange,
  fetchedSplits: Split[],
): Promise<void> {
  const { database } = dependencies;
  const listed = indexSplits(
    await applyRenamesToSplits(database, fetchedSplits.filter(isValidSplit)),
  );
  if (listed.size === 0) {
    return;
  }
  const stored = indexSplits(
    await database
      .select()
      .from(splits)
      .where(between(splits.date, range.from, range.to)),
  );
  const unlistedSplits = [...stored.values()].filter((split) => !listed.has(getSplitKey(split)));
  const changedSplits = [...listed.values()].filter(
    (split) => !isDeepStrictEqual(split, stored.get(getSplitKey(split))),
  );
  await runMarketTransactions(dependencies, changedSplits, upsertSplits);
  await runMarketTransactions(dependencies, unlistedSplits, deleteScheduledSplits);
}
