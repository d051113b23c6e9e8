import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { isSameName } from '../domain/names';
import {
  checkAddition,
  hasSymbol,
  omitSymbol,
  replaceSymbol,
  watchlistSchema,
  type AdditionResult,
  type Watchlist,
} from '../domain/watchlist';
import { createRecordStore } from './persistence/createRecordStore';

export const watchlistStore = createRecordStore(
  { name: 'watchlists', version: 1, schema: watchlistSchema },
  (watchlist) => watchlist.id,
);

function listWatchlists(): Watchlist[] {
  return Object.values(watchlistStore.getState()).sort(
    (first, second) => first.order - second.order,
  );
}

export function findWatchlist(watchlistId: string): Watchlist | undefined {
  return watchlistStore.getState()[watchlistId];
}

export function findWatchlistByName(name: string): Watchlist | undefined {
  return listWatchlists().find((watchlist) => isSameName(watchlist.name, name));
}

/** Returns the watchlists in the user's order. */
export function useWatchlists(): Watchlist[] {
  return useStore(watchlistStore, useShallow(listWatchlists));
}

/** Returns undefined once the list is deleted, while its screen is still closing. */
export function useWatchlist(watchlistId: string): Watchlist | undefined {
  return useStore(watchlistStore, () => findWatchlist(watchlistId));
}

export function createWatchlist(name: string): Watchlist {
  const watchlist: Watchlist = {
    id: randomUUID(),
    name,
    order: (listWatchlists().at(-1)?.order ?? -1) + 1,
    createdAt: new Date().toISOString(),
    sort: 'changePct',
    items: [],
  };
  watchlistStore.put(watchlist);
  return watchlist;
}

export function moveWatchlist(fromIndex: number, toIndex: number): void {
  const watchlists = listWatchlists();
  const movedWatchlists = watchlists.splice(fromIndex, 1);
  watchlists.splice(toIndex, 0, ...movedWatchlists);
  const changedWatchlists = watchlists.flatMap((watchlist, order) =>
    watchlist.order === order ? [] : { ...watchlist, order },
  );
  watchlistStore.put(...changedWatchlists);
}

export function addToWatchlist(
  watchlist: Watchlist,
  symbol: string,
  addedAt = new Date().toISOString(),
): AdditionResult {
  const result = checkAddition(watchlist, symbol);
  if (result === 'added') {
    watchlistStore.put({ ...watchlist, items: [...watchlist.items, { symbol, addedAt }] });
  }
  return result;
}

export function removeFromWatchlist(watchlistId: string, symbol: string): void {
  const watchlist = findWatchlist(watchlistId);
  if (watchlist) {
    watchlistStore.put(omitSymbol(watchlist, symbol));
  }
}

export function renameWatchlistSymbol(oldSymbol: string, newSymbol: string): void {
  for (const watchlist of listWatchlists()) {
    if (hasSymbol(watchlist, oldSymbol)) {
      watchlistStore.put(replaceSymbol(watchlist, oldSymbol, newSymbol));
    }
  }
}
