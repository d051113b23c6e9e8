import { MARKETS } from '../exchanges/exchanges.js';
import { storeHolidays } from '../exchanges/holiday-queries.js';
import { findListingCurrencies, storeFxRates } from '../ingestion/fx-rates.js';
import { storeCompanyProfiles } from '../ingestion/profiles.js';
import { vacuumQuotes } from '../quotes/maintenance.js';
import { HOUR_MS, WEEK_MS } from '../time.js';
import { getListingsJobName } from './listings-job.js';
import type { Job } from './scheduler/job.js';
import { scheduleAtInterval } from './scheduler/schedules.js';

export const fxRatesJob: Job = {
  name: 'fx-rates',
  schedule: scheduleAtInterval(12 * HOUR_MS),
  async run(dependencies) {
    const { database } = dependencies;
    // The markets' own currencies cover the first run, which may precede their listings.
    const currencies = new Set([
      ...MARKETS.map(({ currency }) => currency).filter((currency) => currency !== 'USD'),
      ...(await findListingCurrencies(database)),
    ]);
    const rates = await dependencies.getProvider('scheduled').fetchFxRates([...currencies]);
    await storeFxRates(dependencies, rates);
    await vacuumQuotes(database);
  },
};

export function createProfilesJob(market: string): Job {
  return {
    name: `profiles:${market}`,
    schedule: scheduleAtInterval(WEEK_MS),
    prerequisites: [getListingsJobName(market)],
    async run(dependencies) {
      const profiles = await dependencies.getProvider('scheduled').fetchCompanyProfiles(market);
      await storeCompanyProfiles(dependencies, market, profiles);
    },
  };
}

export function createHolidaysJob(market: string): Job {
  return {
    name: `holidays:${market}`,
    schedule: scheduleAtInterval(WEEK_MS),
    async run({ database, getProvider }) {
      await storeHolidays(database, market, await getProvider('scheduled').fetchHolidays(market));
    },
  };
}
