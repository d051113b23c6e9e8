import { splitIntoBatches } from '../src/collections.js';
import type { CoreDependencies } from '../src/dependencies.js';
import { EXCHANGES } from '../src/exchanges/exchanges.js';
import { storeHolidays } from '../src/exchanges/holiday-queries.js';
import { runConcurrently } from '../src/ingestion/concurrency.js';
import { getHistoryRange, replaceHistories } from '../src/ingestion/daily-bars.js';
import { advanceExchangeSessions } from '../src/ingestion/exchange-sessions.js';
import { findListingCurrencies, storeFxRates } from '../src/ingestion/fx-rates.js';
import { storeListings } from '../src/ingestion/listings.js';
import {
  isInitialLoadComplete,
  loadLatestSessionDates,
  markInitialLoadComplete,
} from '../src/ingestion/load-status.js';
import {
  runMarketTransaction,
  type MarketTransaction,
} from '../src/ingestion/market-transaction.js';
import { storeCompanyProfiles } from '../src/ingestion/profiles.js';
import { storeSymbolRenames } from '../src/ingestion/renames.js';
import { storeSplits } from '../src/ingestion/splits.js';
import { loadMarketSymbols, STOCKS_PER_BATCH } from '../src/ingestion/stored-stocks.js';
import type { EndOfDayBar, MarketDataProvider } from '../src/providers/market-data-provider.js';
import { vacuumQuotes } from '../src/quotes/maintenance.js';
import { recomputeSignalStatistics } from '../src/signal-statistics/recompute.js';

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
  transaction: MarketTransaction,
  provider: MarketDataProvider,
): Promise<void> {
  const range = getHistoryRange(transaction.now);
  const marketSymbols = await loadMarketSymbols(transaction.database, transaction.market);
  for (const symbols of splitIntoBatches(marketSymbols, STOCKS_PER_BATCH)) {
    const histories = await Promise.all(
      symbols.map(async (symbol) => ({
        symbol,
        bars: await provider.fetchDailyBars(symbol, range),
      })),
    );
    await replaceHistories(transaction, histories);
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
  await runConcurrently([...barsByMarket], ([market, bars]) =>
    runMarketTransaction(dependencies, market, async (transaction) => {
      await loadHistories(await advanceExchangeSessions(transaction, bars), provider);
    }),
  );
  await vacuumQuotes(dependencies.database);
  await recomputeSignalStatistics(dependencies);
  await markInitialLoadComplete(dependencies.database);
}
