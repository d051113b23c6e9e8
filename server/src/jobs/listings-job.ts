import { eq } from 'drizzle-orm';

import { indexBySymbol } from '../collections.js';
import { getMarketDate } from '../exchanges/trading-calendar.js';
import { storeListings } from '../ingestion/listings.js';
import { storeSymbolRenames } from '../ingestion/renames.js';
import { listings } from '../ingestion/tables.js';
import type { Listing } from '../providers/market-data-provider.js';
import { ProviderError } from '../providers/provider-error.js';
import { addDays } from '../time.js';
import type { Job, JobDependencies } from './scheduler/job.js';
import { scheduleDaily } from './scheduler/schedules.js';

/** The provider may publish a rename some days after it takes effect. */
const RENAME_LOOKBACK_DAY_COUNT = 30;

export function getListingsJobName(market: string): string {
  return `listings:${market}`;
}

/** Returns the old symbols. The provider reports renames only for the US. */
async function syncUsRenames(
  dependencies: JobDependencies,
  lastSuccessAt: Date | null,
): Promise<string[]> {
  const now = dependencies.clock.now();
  const renames = await dependencies.getProvider('scheduled').fetchSymbolRenames({
    from: addDays(getMarketDate('US', lastSuccessAt ?? now), -RENAME_LOOKBACK_DAY_COUNT),
    to: getMarketDate('US', now),
  });
  await storeSymbolRenames(dependencies, renames);
  return renames.map(({ oldSymbol }) => oldSymbol);
}

/**
 * Returns the stored listings that `fetchedListings` lacks although the provider reports them
 * neither as delisted nor as renamed. A truncated list has this effect.
 */
async function findOmittedListings(
  { database, getProvider }: JobDependencies,
  market: string,
  fetchedListings: Listing[],
  renamedSymbols: string[],
): Promise<Listing[]> {
  const fetchedBySymbol = indexBySymbol(fetchedListings);
  const storedListings = await database.select().from(listings).where(eq(listings.market, market));
  const absentListings = storedListings.filter(({ symbol }) => !fetchedBySymbol.has(symbol));
  if (absentListings.length === 0) {
    return [];
  }
  const delistedSymbols = await getProvider('scheduled').fetchDelistedSymbols(market);
  const removedSymbols = new Set([...delistedSymbols, ...renamedSymbols]);
  return absentListings.filter(({ symbol }) => !removedSymbols.has(symbol));
}

export function createListingsJob(market: string): Job {
  return {
    name: getListingsJobName(market),
    schedule: scheduleDaily(market, '07:00'),
    async run(dependencies, { lastSuccessAt }) {
      const provider = dependencies.getProvider('scheduled');
      const fetchedListings = await provider.fetchListings(market);
      if (fetchedListings.length === 0) {
        throw new ProviderError(
          'invalidResponse',
          `The symbol list of market (${market}) is empty`,
        );
      }
      const renamedSymbols =
        market === 'US' ? await syncUsRenames(dependencies, lastSuccessAt) : [];
      const omittedListings = await findOmittedListings(
        dependencies,
        market,
        fetchedListings,
        renamedSymbols,
      );
      await storeListings(dependencies, {
        market,
        listings: [...fetchedListings, ...omittedListings],
        isSample: provider.isSample,
      });
    },
  };
}
