import type { Express } from 'express';

import { createApp } from '../src/app.js';
import { ConfigError } from '../src/config.js';
import { startServer, type RunningServer } from '../src/http/server.js';
import { waitForShutdownSignal } from '../src/shutdown.js';
import type { DevConfig } from './config.js';
import { createDevApp } from './dev-app.js';
import { createDevDependencies } from './dev-dependencies.js';
import { createFaultSwitches } from './faults.js';
import { createMarketSource } from './market-source.js';
import { createSamplePagesRouter } from './news/sample-pages.js';
import { runRefreshLoop } from './refresh-loop.js';
import { listServerUrls } from './server-addresses.js';

/** Short, because the timeout switch holds requests open indefinitely. */
const DRAIN_TIMEOUT_MS = 2000;

async function listenOnPort(app: Express, port: number): Promise<RunningServer> {
  try {
    return await startServer(app, { port, drainTimeoutMs: DRAIN_TIMEOUT_MS });
  } catch (error) {
    throw new ConfigError(`Cannot listen on PORT (${port}). ${String(error)}`);
  }
}

/** Serves the production app on sample or replayed data until SIGINT or SIGTERM. */
export async function runDevServer(config: DevConfig): Promise<void> {
  const source = await createMarketSource(config);
  const switches = createFaultSwitches();
  const dependencies = await createDevDependencies(config, source, switches);
  let isReady = false;
  const app = createDevApp(switches, [
    createSamplePagesRouter(dependencies.database),
    createApp({ ...dependencies, isInitialLoadComplete: () => Promise.resolve(isReady) }, config),
  ]);
  const server = await listenOnPort(app, config.PORT);
  console.log(`API: listening on ${listServerUrls(server.port).join(' and ')}`);
  console.log(`API: loading ${source.description}`);

  const refreshLoop = runRefreshLoop(source, dependencies, () => {
    isReady = true;
    console.log(`API: ready after ${process.uptime().toFixed(1)} s`);
  });
  await Promise.race([waitForShutdownSignal(), refreshLoop]);
  await server.close();
}
