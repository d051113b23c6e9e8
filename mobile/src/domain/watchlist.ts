import { z } from 'zod';

export const MAX_WATCHLIST_NAME_LENGTH = 30;
export const MAX_WATCHLIST_ITEM_COUNT = 100;
export const WATCHLIST_SORTS = ['changePct', 'ticker', 'addedAt'] as const;

const itemSchema = z.object({ symbol: z.string().min(1), addedAt: z.iso.datetime() });

export const watchlistSchema = z.object({
  id: z.string(),
  name: z.string().min(1).max(MAX_WATCHLIST_NAME_LENGTH),
  order: z.int(),
  createdAt: z.iso.datetime(),
  sort: z.enum(WATCHLIST_SORTS),
  /** An invalid item is dropped, so that it does not discard its list. */
  items: z
    .array(itemSchema.nullable().catch(null))
    .transform((items) => items.filter((item) => item !== null)),
});

export type Watchlist = z.infer<typeof watchlistSchema>;
export type WatchlistItem = z.infer<typeof itemSchema>;
export type AdditionResult = 'added' | 'duplicate' | 'full';

export function hasSymbol({ items }: Watchlist, symbol: string): boolean {
  return items.some((item) => item.symbol === symbol);
}

export function checkAddition(watchlist: Watchlist, symbol: string): AdditionResult {
  if (hasSymbol(watchlist, symbol)) {
    return 'duplicate';
  }
  return watchlist.items.length < MAX_WATCHLIST_ITEM_COUNT ? 'added' : 'full';
}

export function omitSymbol(watchlist: Watchlist, symbol: string): Watchlist {
  return { ...watchlist, items: watchlist.items.filter((item) => item.symbol !== symbol) };
}

/** Drops `oldSymbol` instead when the list already has `newSymbol`. */
export function replaceSymbol(
  watchlist: Watchlist,
  oldSymbol: string,
  newSymbol: string,
): Watchlist {
  if (hasSymbol(watchlist, newSymbol)) {
    return omitSymbol(watchlist, oldSymbol);
  }
  const items = watchlist.items.map((item) =>
    item.symbol === oldSymbol ? { ...item, symbol: newSymbol } : item,
  );
  return { ...watchlist, items };
}
