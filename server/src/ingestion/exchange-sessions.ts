import { eq } from 'drizzle-orm';

import { groupBy, indexBySymbol } from '../collections.js';
import type { EndOfDayBar } from '../providers/market-data-provider.js';
import { addDays } from '../time.js';
import { loadLatestSessionDates } from './load-status.js';
import { selectClosedBars } from './market-context.js';
import type { MarketTransaction } from './market-transaction.js';
import { exchangeSessions, listings } from './tables.js';
import { isTruncated } from './truncation.js';

type ExchangeSession = typeof exchangeSessions.$inferSelect;

/** An older session is no reference, or an exchange that shrank would never advance again. */
const MAX_REFERENCE_AGE_DAYS = 7;

/** A bulk file repeats the old bars of untraded stocks, so its session is its commonest date. */
function findLoadedSession(exchange: string, bars: EndOfDayBar[]): ExchangeSession | undefined {
  return [...groupBy(bars, ({ date }) => date)]
    .map(([date, { length }]) => ({ exchange, latestSessionDate: date, barCount: length }))
    .sort(
      (left, right) =>
        left.barCount - right.barCount ||
        left.latestSessionDate.localeCompare(right.latestSessionDate),
    )
    .at(-1);
}

function canReplaceSession(stored: ExchangeSession, loaded: ExchangeSession): boolean {
  const isComplete =
    !isTruncated(loaded.barCount, stored.barCount) ||
    loaded.latestSessionDate > addDays(stored.latestSessionDate, MAX_REFERENCE_AGE_DAYS);
  return isComplete && loaded.latestSessionDate >= stored.latestSessionDate;
}

/**
 * Advances the latest session of each exchange that `bars` covers completely. Returns `transaction`
 * with the new dates, with which the caller must derive every quote of the market again.
 */
export async function advanceExchangeSessions(
  transaction: MarketTransaction,
  bars: EndOfDayBar[],
): Promise<MarketTransaction> {
  const { database, market } = transaction;
  const barsBySymbol = indexBySymbol(selectClosedBars(bars, transaction));
  const storedSessions = await database.select().from(exchangeSessions);
  const marketListings = await database
    .select({ symbol: listings.symbol, exchange: listings.exchange })
    .from(listings)
    .where(eq(listings.market, market));
  for (const [exchange, stocks] of groupBy(marketListings, (listing) => listing.exchange)) {
    const exchangeBars = stocks.flatMap(({ symbol }) => barsBySymbol.get(symbol) ?? []);
    const loaded = findLoadedSession(exchange, exchangeBars);
    const stored = storedSessions.find((session) => session.exchange === exchange);
    if (loaded && (stored === undefined || canReplaceSession(stored, loaded))) {
      await database
        .insert(exchangeSessions)
        .values(loaded)
        .onConflictDoUpdate({ target: exchangeSessions.exchange, set: loaded });
    }
  }
  return { ...transaction, latestSessionDates: await loadLatestSessionDates(database) };
}
