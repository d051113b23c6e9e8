import type { CoreDependencies } from '../dependencies.js';
import { storeRequestedSymbols } from './queries.js';

const FLUSH_DELAY_MS = 1000;

/**
 * Returns a function that queues symbols and stores them in one statement per flush, so that a
 * request never waits for the write. A failed batch is dropped: the app requests it again.
 */
export function createRequestedSymbolRecorder({
  database,
  clock,
  logger,
}: CoreDependencies): (symbols: string[]) => void {
  const pendingSymbols = new Set<string>();

  function flushSymbols(): void {
    storeRequestedSymbols(database, [...pendingSymbols], clock.now()).catch((error: unknown) => {
      logger.warn({ err: error }, 'Failed to store the requested symbols');
    });
    pendingSymbols.clear();
  }

  return (symbols) => {
    if (pendingSymbols.size === 0 && symbols.length > 0) {
      setTimeout(flushSymbols, FLUSH_DELAY_MS).unref();
    }
    for (const symbol of symbols) {
      pendingSymbols.add(symbol);
    }
  };
}
