import { setTimeout } from 'node:timers/promises';

import type { Express } from 'express';

import { createApp } from '../src/app.js';
import { ConfigError } from '../src/config.js';
import type { CoreDependencies } from '../src/dependencies.js';
import { startServer, type RunningServer } from '../src/http/server.js';
import { waitForShutdownSignal } from '../src/shutdown.js';
import type { DevConfig } from './config.js';
import { createDevApp } from './dev-app.js';
import { createDevDependencies } from './dev-dependencies.js';
import { createFaultSwitches } from './faults.js';
import { createMarketSource, type MarketSource } from './market-source.js';
import { createSamplePagesRouter } from './news/sample-pages.js';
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
  const source = await createMarketSource(config);
  const switches = createFaultSwitches();
  const dependencies = await createDevDependencies(config, source, switches);
  let isLoaded = false;
  const isInitialLoadComplete = (): Promise<boolean> => Promise.resolve(isLoaded);
  const app = createDevApp(switches, [
    createSamplePagesRouter(dependencies.database),
    createApp({ ...dependencies, isInitialLoadComplete }, config),
  ]);
  const server = await listenOnPort(app, config.PORT);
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
