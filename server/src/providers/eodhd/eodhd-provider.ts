import type { CallPurpose } from '../../call-budget/allocation.js';
import { createCallBudget } from '../../call-budget/call-budget.js';
import type { Clock } from '../../clock.js';
import type { CoreDependencies } from '../../dependencies.js';
import type { MarketFeed } from '../market-feed.js';
import { fetchDailyBars, fetchEndOfDayBars, fetchIntradayBars } from './bars.js';
import { EodhdClient } from './client.js';
import type { EodhdConfig } from './config.js';
import { fetchSplits, fetchSymbolRenames } from './corporate-actions.js';
import { fetchFundamentals } from './fundamentals.js';
import { fetchHolidays } from './holidays.js';
import { fetchDelistedSymbols, fetchListings } from './listings.js';
import { fetchNews } from './news.js';
import { fetchCompanyProfiles } from './profiles.js';
import { fetchFxRates, fetchQuotes, fetchUsListedQuotes } from './quotes.js';
import type { EodhdTransport } from './transport.js';

export function createEodhdProvider(
  client: EodhdClient,
  config: EodhdConfig,
  clock: Clock,
): MarketFeed {
  return {
    isSample: false,
    fetchListings: (market) => fetchListings(client, market),
    fetchDelistedSymbols: (market) => fetchDelistedSymbols(client, market),
    fetchCompanyProfiles: (market) =>
      fetchCompanyProfiles(client, market, config.EODHD_SCREENER_PAGE_SIZE),
    fetchDailyBars: (symbol, range) => fetchDailyBars(client, symbol, range),
    fetchEndOfDayBars: (market, date) => fetchEndOfDayBars(client, market, date),
    fetchIntradayBars: (symbol, interval, from) =>
      fetchIntradayBars(client, symbol, interval, from),
    fetchQuotes: (symbols) => fetchQuotes(client, symbols),
    fetchUsListedQuotes: () => fetchUsListedQuotes(client),
    fetchSplits: (range) => fetchSplits(client, range, clock.now()),
    fetchSymbolRenames: (range) => fetchSymbolRenames(client, range),
    fetchFxRates: (currencies) => fetchFxRates(client, currencies),
    fetchHolidays: (market) => fetchHolidays(client, market),
    fetchFundamentals: (symbol) => fetchFundamentals(client, symbol),
    fetchNews: (since, symbol) => fetchNews(client, since, symbol),
  };
}

/** Returns a provider whose calls are charged to the shared budget of `purpose`. */
export function createBudgetedProvider(
  dependencies: CoreDependencies,
  config: EodhdConfig,
  transport: EodhdTransport,
  purpose: CallPurpose,
): MarketFeed {
  const budget = createCallBudget(dependencies, purpose, config.EODHD_DAILY_CALL_LIMIT);
  const client = new EodhdClient(transport, budget, (report) => {
    dependencies.logger.warn(report, 'Skipped invalid EODHD rows');
  });
  return createEodhdProvider(client, config, dependencies.clock);
}
