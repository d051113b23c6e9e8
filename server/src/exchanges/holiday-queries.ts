import { and, eq, gte } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import type { Database } from '../database/client.js';
import type { MarketHoliday } from '../providers/market-data-provider.js';
import { MINUTE_MS } from '../time.js';
import { marketHolidays } from './tables.js';
import { TradingCalendar } from './trading-calendar.js';

/**
 * Replaces the market's holidays from the earliest date in `holidays` on. Earlier rows stay,
 * because a provider lists only the current year.
 */
export async function storeHolidays(
  database: Database,
  market: string,
  holidays: MarketHoliday[],
): Promise<void> {
  const [firstDate] = holidays.map(({ date }) => date).sort();
  if (firstDate === undefined) {
    return;
  }
  await database.transaction(async (transaction) => {
    await transaction
      .delete(marketHolidays)
      .where(and(eq(marketHolidays.market, market), gte(marketHolidays.date, firstDate)));
    await transaction
      .insert(marketHolidays)
      .values(holidays.map((holiday) => ({ ...holiday, market })))
      .onConflictDoNothing();
  });
}

export async function loadTradingCalendar(database: Database): Promise<TradingCalendar> {
  return new TradingCalendar(await database.select().from(marketHolidays));
}

/** Returns a loader for request handlers, which reads the table at most once a minute. */
export function createCalendarLoader(database: Database): () => Promise<TradingCalendar> {
  const cache = new LRUCache<'calendar', TradingCalendar>({
    max: 1,
    ttl: MINUTE_MS,
    fetchMethod: () => loadTradingCalendar(database),
  });
  return () => cache.forceFetch('calendar');
}
