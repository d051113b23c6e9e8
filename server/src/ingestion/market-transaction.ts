import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PoolClient } from 'pg';

import { groupBy } from '../collections.js';
import type { CoreDependencies } from '../dependencies.js';
import { findMarket, getMarketCode } from '../exchanges/exchanges.js';
import { loadTradingCalendar } from '../exchanges/holiday-queries.js';
import { loadMediaActivity } from '../risk/media-activity.js';
import { runConcurrently } from './concurrency.js';
import { loadLatestSessionDates } from './load-status.js';
import type { MarketContext } from './market-context.js';
import { loadFxTable } from './usd-conversion.js';

export interface MarketTransaction extends MarketContext {
  /** Bound to the transaction's connection. */
  database: NodePgDatabase & { $client: PoolClient };
}

/**
 * Runs `write` in one transaction, so readers see a market's inputs and quotes change together.
 * An advisory lock serializes the writers of one market, and readers never take it.
 */
export async function runMarketTransaction(
  { database: pooledDatabase, clock }: CoreDependencies,
  market: string,
  write: (transaction: MarketTransaction) => Promise<void>,
): Promise<void> {
  const now = clock.now();
  const calendar = await loadTradingCalendar(pooledDatabase);
  const mediaActivity = await loadMediaActivity(pooledDatabase, now);
  // COPY needs the driver's connection, which a transaction on the pool does not expose.
  const client = await pooledDatabase.$client.connect();
  const database = drizzle({ client, casing: 'snake_case' });
  try {
    await database.transaction(async () => {
      await database.execute(sql`select pg_advisory_xact_lock(hashtext(${`market ${market}`}))`);
      const fxTable = await loadFxTable(database);
      const latestSessionDates = await loadLatestSessionDates(database);
      await write({ database, market, now, calendar, mediaActivity, fxTable, latestSessionDates });
    });
  } finally {
    client.release();
  }
}

/** Runs one transaction per market of `items`, and skips the symbols of unknown markets. */
export async function runMarketTransactions<Item extends { symbol: string }>(
  dependencies: CoreDependencies,
  items: Item[],
  write: (transaction: MarketTransaction, marketItems: Item[]) => Promise<void>,
): Promise<void> {
  const groups = [...groupBy(items, ({ symbol }) => getMarketCode(symbol))];
  await runConcurrently(
    groups.filter(([market]) => findMarket(market)),
    ([market, marketItems]) =>
      runMarketTransaction(dependencies, market, (transaction) => write(transaction, marketItems)),
  );
}
