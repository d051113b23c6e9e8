import { splitIntoBatches } from '../batches.js';
import type { CoreDependencies } from '../dependencies.js';
import { EXCHANGES } from '../exchanges/exchanges.js';
import { storeHolidays } from '../exchanges/holiday-queries.js';
import type { EndOfDayBar, MarketDataProvider } from '../providers/market-data-provider.js';
import { vacuumQuotes } from '../quotes/maintenance.js';
import { recomputeSignalStatistics } from '../signal-statistics/recompute.js';
import { runConcurrently } from './concurrency.js';
import { getHistoryRange, storeDailyBars } from './daily-bars.js';
import { storeEndOfDayBars } from './end-of-day.js';
import { findListingCurrencies, storeFxRates } from './fx-rates.js';
import { storeListings } from './listings.js';
import {
  isInitialLoadComplete,
  loadLatestSessionDates,
  markInitialLoadComplete,
} from './load-status.js';
import { storeCompanyProfiles } from './profiles.js';
import { storeSymbolRenames } from './renames.js';
import { storeSplits } from './splits.js';
import { loadMarketSymbols, STOCKS_PER_BATCH } from './stored-stocks.js';

/** Returns the latest end-of-day bars of each market that has a session newer than the stored. */
async function fetchNewSessions(
  { database }: CoreDependencies,
  provider: MarketDataProvider,
  markets: string[],
): Promise<Map<string, EndOfDayBar[]>> {
  const latestSessionDates = await loadLatestSessionDates(database);
  const barsByMarket = new Map<string, EndOfDayBar[]>();
  for (const market of markets) {
    const storedDates = EXCHANGES.filter((exchange) => exchange.market === market).flatMap(
      ({ code }) => latestSessionDates.get(code) ?? [],
    );
    const bars = await provider.fetchEndOfDayBars(market);
    if (bars.some(({ date }) => storedDates.every((storedDate) => storedDate < date))) {
      barsByMarket.set(market, bars);
    }
  }
  return barsByMarket;
}

async function loadReferenceData(
  dependencies: CoreDependencies,
  provider: MarketDataProvider,
  markets: string[],
): Promise<void> {
  const { database, clock } = dependencies;
  const range = getHistoryRange(clock.now());
  await storeSymbolRenames(dependencies, await provider.fetchSymbolRenames(range));
  await storeSplits(dependencies, range, await provider.fetchSplits(range));
  await runConcurrently(markets, async (market) => {
    await storeHolidays(database, market, await provider.fetchHolidays(market));
    const listings = await provider.fetchListings(market);
    await storeListings(dependencies, { market, listings, isSample: provider.isSample });
    await storeCompanyProfiles(dependencies, market, await provider.fetchCompanyProfiles(market));
  });
  const currencies = await findListingCurrencies(database);
  await storeFxRates(dependencies, await provider.fetchFxRates(currencies));
}

async function loadHistories(
  dependencies: CoreDependencies,
  provider: MarketDataProvider,
  market: string,
): Promise<void> {
  const range = getHistoryRange(dependencies.clock.now());
  const marketSymbols = await loadMarketSymbols(dependencies.database, market);
  for (const symbols of splitIntoBatches(marketSymbols, STOCKS_PER_BATCH)) {
    const histories = await Promise.all(
      symbols.map(async (symbol) => ({
        symbol,
        bars: await provider.fetchDailyBars(symbol, range),
      })),
    );
    await storeDailyBars(dependencies, histories);
  }
}

/**
 * Loads everything except live quotes for each of `markets` that has a new session. It requests
 * every stock's history, so it suits only a provider without a call quota.
 */
export async function loadMarkets(
  dependencies: CoreDependencies,
  provider: MarketDataProvider,
  markets: string[],
): Promise<void> {
  const barsByMarket = await fetchNewSessions(dependencies, provider, markets);
  if (barsByMarket.size === 0 && (await isInitialLoadComplete(dependencies.database))) {
    return;
  }
  await loadReferenceData(dependencies, provider, [...barsByMarket.keys()]);
  await runConcurrently([...barsByMarket], async ([market, bars]) => {
    await loadHistories(dependencies, provider, market);
    await storeEndOfDayBars(dependencies, market, bars);
  });
  await vacuumQuotes(dependencies.database);
  await recomputeSignalStatistics(dependencies);
  await markInitialLoadComplete(dependencies.database);
}
