import { and, desc, inArray, sql } from 'drizzle-orm';

import { listSymbols } from '../collections.js';
import type { Database } from '../database/client.js';
import { OTC_EXCHANGE_CODES } from '../exchanges/market-table.js';
import { listings } from '../ingestion/tables.js';
import { quotes } from '../quotes/tables.js';

const ACTIVE_SYMBOL_COUNT = 1000;
/** A full session has 28 sweeps, so each group is refreshed twice. */
const ROTATION_GROUP_COUNT = 14;
const MOVER_MIN_CHANGE_PCT = 10;
const MOVER_MIN_DOLLAR_VOLUME = 5000;

/** Returns the OTC stocks that every sweep refreshes: movers first, then by dollar volume. */
export async function findActiveOtcSymbols(database: Database): Promise<string[]> {
  const isMover = sql`(abs(${quotes.changePct}) >= ${MOVER_MIN_CHANGE_PCT}
    and ${quotes.dollarVolume} >= ${MOVER_MIN_DOLLAR_VOLUME}) is true`;
  // The average keeps a liquid stock in the set early in a session, when its own volume is low.
  const activity = sql`greatest(${quotes.dollarVolume}, ${quotes.avgVolume20} * ${quotes.priceUsd}, 0)`;
  const rows = await database
    .select({ symbol: quotes.symbol })
    .from(quotes)
    .where(inArray(quotes.exchange, OTC_EXCHANGE_CODES))
    .orderBy(desc(isMover), desc(activity), quotes.symbol)
    .limit(ACTIVE_SYMBOL_COUNT);
  return listSymbols(rows);
}

/** Returns the active stocks and one rotation group. A hash keeps each stock in the same group. */
export async function findOtcSweepSymbols(
  database: Database,
  sweepIndex: number,
): Promise<string[]> {
  const groupIndex = sweepIndex % ROTATION_GROUP_COUNT;
  const isInGroup = sql`abs(hashtext(${listings.symbol}) % ${ROTATION_GROUP_COUNT}) = ${groupIndex}`;
  const groupRows = await database
    .select({ symbol: listings.symbol })
    .from(listings)
    .where(and(inArray(listings.exchange, OTC_EXCHANGE_CODES), isInGroup));
  return [...new Set([...(await findActiveOtcSymbols(database)), ...listSymbols(groupRows)])];
}
