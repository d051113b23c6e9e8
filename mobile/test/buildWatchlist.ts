import { randomUUID } from 'expo-crypto';

import type { Watchlist } from '../src/domain/watchlist';

/** Each of `symbols` is added one minute after the previous one. */
export function buildWatchlist(symbols: string[], fields: Partial<Watchlist> = {}): Watchlist {
  return {
    id: randomUUID(),
    name: 'Swing',
    order: 0,
    createdAt: '2026-07-01T00:00:00.000Z',
    sort: 'changePct',
    items: symbols.map((symbol, index) => ({
      symbol,
      addedAt: new Date(Date.UTC(2026, 6, 1, 0, index)).toISOString(),
    })),
    ...fields,
  };
}

export function buildSymbols(symbolCount: number, tickerPrefix = 'S') {
  return Array.from({ length: symbolCount }, (_, index) => `${tickerPrefix}${index}.US`);
}
