import { setTimeout } from 'node:timers/promises';

import type { CoreDependencies } from '../src/dependencies.js';
import { isInitialLoadComplete } from '../src/ingestion/load-status.js';
import type { MarketSource } from './market-source.js';

const REFRESH_INTERVAL_MS = 60_000;

/**
 * Calls `onReady` as soon as the database holds a complete load, even an earlier run's, and then
 * keeps it current. Rejects only when the first load fails.
 */
export async function runRefreshLoop(
  { refreshDatabase }: MarketSource,
  dependencies: CoreDependencies,
  onReady: () => void,
): Promise<never> {
  const hasStoredLoad = await isInitialLoadComplete(dependencies.database);
  if (!hasStoredLoad) {
    await refreshDatabase(dependencies);
  }
  onReady();

  let delayMs = hasStoredLoad ? 0 : REFRESH_INTERVAL_MS;
  for (;;) {
    await setTimeout(delayMs);
    delayMs = REFRESH_INTERVAL_MS;
    try {
      await refreshDatabase(dependencies);
    } catch (error) {
      dependencies.logger.error({ err: error }, 'Market refresh failed');
    }
  }
}
