import type { Database } from '../database/client.js';
import { EXCHANGES } from '../exchanges/exchanges.js';
import { loadLatestSessionDates } from '../ingestion/load-status.js';

/** Returns each loaded market's latest session: the latest among its exchanges. */
export async function loadMarketSessionDates(database: Database): Promise<Map<string, string>> {
  const datesByExchange = await loadLatestSessionDates(database);
  const datesByMarket = new Map<string, string>();
  for (const { code, market } of EXCHANGES) {
    const date = datesByExchange.get(code);
    if (date !== undefined && date > (datesByMarket.get(market) ?? '')) {
      datesByMarket.set(market, date);
    }
  }
  return datesByMarket;
}
