import type { CoreDependencies } from '../dependencies.js';
import { loadLatestSessionDates } from '../ingestion/load-status.js';
import { EXCHANGES } from './exchanges.js';
import type { ExchangeStatus } from './schemas.js';
import type { TradingCalendar } from './trading-calendar.js';

export async function listExchangeStatuses(
  { database, clock }: CoreDependencies,
  calendar: TradingCalendar,
): Promise<ExchangeStatus[]> {
  const latestSessionDates = await loadLatestSessionDates(database);
  return EXCHANGES.map(({ lunchBreak, tradingWeekdays, ...exchange }) => ({
    ...exchange,
    isOpen: calendar.isOpen(exchange.market, clock.now()),
    latestSessionDate: latestSessionDates.get(exchange.code) ?? null,
  }));
}
