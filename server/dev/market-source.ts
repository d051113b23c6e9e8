import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

import { systemClock, type Clock } from '../src/clock.js';
import type { CoreDependencies } from '../src/dependencies.js';
import type { MarketDataProvider } from '../src/providers/market-data-provider.js';
import type { DevConfig } from './config.js';
import { getDirectoryFingerprint } from './directory-fingerprint.js';
import { loadMarkets } from './load-markets.js';
import { refreshSampleNews } from './news/refresh-sample-news.js';
import { loadReplayMarket } from './replay/replay-market.js';
import { SampleMarketProvider } from './sample-market/sample-market-provider.js';
import { createSampleRefresher } from './sample-market/sample-refresher.js';

const SAMPLE_SOURCE_DIRECTORY = fileURLToPath(new URL('sample-market', import.meta.url));

/** The sample market or a replayed one. */
export interface MarketSource {
  description: string;
  /** Changes whenever the data stored from this source would no longer match it. */
  fingerprint: string;
  provider: MarketDataProvider;
  clock: Clock;
  /** Brings the database up to date with `clock`. */
  refreshDatabase: (dependencies: CoreDependencies) => Promise<void>;
}

async function createSampleSource(symbolCount: number): Promise<MarketSource> {
  const provider = new SampleMarketProvider(systemClock, symbolCount);
  const refreshMarket = createSampleRefresher(provider);
  return {
    description: `a sample market of ${symbolCount.toLocaleString('en-US')} invented stocks`,
    fingerprint: `sample ${symbolCount} ${await getDirectoryFingerprint(SAMPLE_SOURCE_DIRECTORY)}`,
    provider,
    clock: systemClock,
    refreshDatabase: async (dependencies) => {
      await refreshMarket(dependencies);
      await refreshSampleNews(dependencies);
    },
  };
}

async function createReplaySource(directory: string): Promise<MarketSource> {
  const { provider, markets, clock } = await loadReplayMarket(directory);
  return {
    description: `the market recorded in ${directory}`,
    fingerprint: `replay ${directory} ${await getDirectoryFingerprint(directory)}`,
    provider,
    clock,
    refreshDatabase: (dependencies) => loadMarkets(dependencies, provider, markets),
  };
}

export function createMarketSource(config: DevConfig): Promise<MarketSource> {
  return config.MARKET_REPLAY_DIRECTORY === undefined
    ? createSampleSource(config.SAMPLE_SYMBOL_COUNT)
    : createReplaySource(resolve(config.INIT_CWD, config.MARKET_REPLAY_DIRECTORY));
}
