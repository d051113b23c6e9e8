import { appendToGroup } from '../collections.js';
import type { Database } from '../database/client.js';
import { EXCHANGES } from '../exchanges/exchanges.js';
import { loadLatestSessionDates } from '../ingestion/load-status.js';

/** Returns the latest sessions of each loaded market's exchanges, in the market table's order. */
export async function loadMarketSessionDates(database: Database): Promise<Map<string, string[]>> {
  const datesByExchange = await loadLatestSessionDates(database);
  const datesByMarket = new Map<string, string[]>();
  for (const { code, market } of EXCHANGES) {
    const date = datesByExchange.get(code);
    if (date !== undefined) {
      appendToGroup(datesByMarket, market, date);
    }
  }
  return datesByMarket;
}
