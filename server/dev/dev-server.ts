import { setTimeout } from 'node:timers/promises';

import type { Express } from 'express';

import { createApp } from '../src/app.js';
import { ConfigError } from '../src/config.js';
import { createFundamentalsLookup } from '../src/consensus/fundamentals-lookup.js';
import type { CoreDependencies } from '../src/dependencies.js';
import { startServer, type RunningServer } from '../src/http/server.js';
import { createLogger } from '../src/logger.js';
import { waitForShutdownSignal } from '../src/shutdown.js';
import type { DevConfig } from './config.js';
import { createDevApp } from './dev-app.js';
import { createMarketSource, type MarketSource } from './market-source.js';
import { openDatabase } from './open-database.js';
import { listServerUrls } from './server-addresses.js';

const REFRESH_INTERVAL_MS = 60_000;
/** Short, because the timeout switch holds requests open indefinitely. */
const DRAIN_TIMEOUT_MS = 2000;

async function listenOnPort(app: Express, port: number): Promise<RunningServer> {
  try {
    return await startServer(app, { port, drainTimeoutMs: DRAIN_TIMEOUT_MS });
  } catch (error) {
    throw new ConfigError(`Cannot listen on PORT (${port}). ${String(error)}`);
  }
}

async function refreshPeriodically(
  source: MarketSource,
  dependencies: CoreDependencies,
): Promise<never> {
  for (;;) {
    await setTimeout(REFRESH_INTERVAL_MS);
    try {
      await source.refreshDatabase(dependencies);
    } catch (error) {
      dependencies.logger.error({ err: error }, 'Market refresh failed');
    }
  }
}

/** Serves the production app on sample or replayed data until SIGINT or SIGTERM. */
export async function runDevServer(config: DevConfig): Promise<void> {
  const logger = createLogger(config.LOG_LEVEL);
  const source = await createMarketSource(config);
  const { provider, clock } = source;
  let isLoaded = false;
  const dependencies = {
    database: await openDatabase(config.DATABASE_URL, source.fingerprint, logger),
    clock,
    logger,
    marketDataProvider: provider,
    lookUpFundamentals: createFundamentalsLookup(provider, clock),
    isInitialLoadComplete: () => Promise.resolve(isLoaded),
  };
  const server = await listenOnPort(createDevApp(createApp(dependencies, config)), config.PORT);
  console.log(`API: listening on ${listServerUrls(server.port).join(' and ')}`);

  async function loadAndRefresh(): Promise<never> {
    console.log(`API: loading ${source.description}`);
    await source.refreshDatabase(dependencies);
    isLoaded = true;
    console.log(`API: ready after ${process.uptime().toFixed(1)} s`);
    return refreshPeriodically(source, dependencies);
  }

  await Promise.race([waitForShutdownSignal(), loadAndRefresh()]);
  await server.close();
}
