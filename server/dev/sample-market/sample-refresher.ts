import { listSymbols, splitIntoBatches } from '../../src/collections.js';
import type { CoreDependencies } from '../../src/dependencies.js';
import { MARKETS } from '../../src/exchanges/exchanges.js';
import { storeLiveQuotes } from '../../src/ingestion/live-quotes.js';
import { vacuumQuotes } from '../../src/quotes/maintenance.js';
import { loadMarkets } from '../load-markets.js';
import type { SampleMarketProvider } from './sample-market-provider.js';

const MARKET_CODES = MARKETS.map(({ code }) => code);
/** Quotes are simulated synchronously, so requests are served only between batches. */
const QUOTE_BATCH_SIZE = 250;

async function refreshLiveQuotes(
  dependencies: CoreDependencies,
  provider: SampleMarketProvider,
): Promise<void> {
  const markets = MARKET_CODES.filter((market) => provider.getSnapshot(market).isInSession());
  const listings = await Promise.all(markets.map((market) => provider.fetchListings(market)));
  for (const symbols of splitIntoBatches(listSymbols(listings.flat()), QUOTE_BATCH_SIZE)) {
    await storeLiveQuotes(dependencies, await provider.fetchQuotes(symbols));
  }
  await vacuumQuotes(dependencies.database);
}

/**
 * Returns a function that loads the sessions that have closed since its last call, and then the
 * quotes of the sessions in progress.
 */
export function createSampleRefresher(
  provider: SampleMarketProvider,
): (dependencies: CoreDependencies) => Promise<void> {
  let loadedDates = new Map<string, string>();
  return async (dependencies) => {
    const closedDates = new Map(
      MARKET_CODES.map((market) => [market, provider.getSnapshot(market).lastClosedSession.date]),
    );
    const markets = MARKET_CODES.filter(
      (market) => closedDates.get(market) !== loadedDates.get(market),
    );
    await loadMarkets(dependencies, provider, markets);
    loadedDates = closedDates;
    await refreshLiveQuotes(dependencies, provider);
  };
}
