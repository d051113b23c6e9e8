import { loadTradingCalendar } from '../exchanges/holiday-queries.js';
import { storeEndOfDayBars } from '../ingestion/end-of-day.js';
import { ProviderError } from '../providers/provider-error.js';
import { vacuumQuotes } from '../quotes/maintenance.js';
import { listSessionsToLoad, scheduleEndOfDay } from './end-of-day-schedule.js';
import { getListingsJobName } from './listings-job.js';
import { loadMarketSessionDates } from './market-sessions.js';
import type { Job } from './scheduler/job.js';

/** Outside the US, a longer catch-up uses spare calls, so that it starves no scheduled job. */
const MAX_SCHEDULED_SESSION_COUNT = 3;

export function createEndOfDayJob(market: string): Job {
  return {
    name: `end-of-day:${market}`,
    schedule: scheduleEndOfDay(market),
    prerequisites: [getListingsJobName(market)],
    async run(dependencies, { lastSuccessAt, signal }) {
      const { database, clock } = dependencies;
      const exchangeSessionDates = (await loadMarketSessionDates(database)).get(market) ?? [];
      const calendar = await loadTradingCalendar(database);
      const dates = listSessionsToLoad(
        market,
        { exchangeSessionDates, lastSuccessAt },
        calendar,
        clock.now(),
      );
      const isLongCatchUp = market !== 'US' && dates.length > MAX_SCHEDULED_SESSION_COUNT;
      const provider = dependencies.getProvider(isLongCatchUp ? 'backfill' : 'scheduled');

      for (const date of dates) {
        signal.throwIfAborted();
        await storeEndOfDayBars(
          dependencies,
          market,
          await provider.fetchEndOfDayBars(market, date),
        );
      }
      if (!(await loadMarketSessionDates(database)).has(market)) {
        throw new ProviderError(
          'invalidResponse',
          `The first session of market (${market}) is empty`,
        );
      }
      await vacuumQuotes(database);
    },
  };
}
