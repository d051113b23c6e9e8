import type { MarketDataProvider, NewsProvider } from './market-data-provider.js';

/** A live market-data service, with everything that the worker needs from it. */
export interface MarketFeed extends MarketDataProvider, NewsProvider {
  fetchDelistedSymbols(market: string): Promise<string[]>;
}
