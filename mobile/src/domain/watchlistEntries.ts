import type { ApiResponse, Quote } from '../api/types';
import type { Watchlist, WatchlistItem } from './watchlist';

interface WatchlistEntry extends WatchlistItem {
  quote: Quote | undefined;
  /** The server does not know the symbol, as after a delisting. */
  isUnknown: boolean;
}

interface WatchlistSummary {
  risingCount: number | null;
  averageChangePct: number | null;
}

type EntryComparator = (first: WatchlistEntry, second: WatchlistEntry) => number;

/** An entry without a change ranks below every other. */
function getChangeRank({ quote }: WatchlistEntry): number {
  return quote?.changePct ?? Number.MIN_SAFE_INTEGER;
}

const COMPARATORS: Record<Watchlist['sort'], EntryComparator> = {
  changePct: (first, second) => getChangeRank(second) - getChangeRank(first),
  ticker: (first, second) => (first.symbol < second.symbol ? -1 : 1),
  addedAt: (first, second) => Date.parse(second.addedAt) - Date.parse(first.addedAt),
};

/** Joins every item with its quote, in the list's sort order. */
export function listWatchlistEntries(
  { items, sort }: Watchlist,
  lookup: ApiResponse<'/quotes'> | undefined,
): WatchlistEntry[] {
  const quoteBySymbol = new Map(lookup?.items.map((quote) => [quote.symbol, quote]));
  const unknownSymbols = new Set(lookup?.unknownSymbols);
  const entries = items.map((item) => ({
    ...item,
    quote: quoteBySymbol.get(item.symbol),
    isUnknown: unknownSymbols.has(item.symbol),
  }));
  return entries.sort(COMPARATORS[sort]);
}

/** Counts only the quotes that have a change. Both figures are null when none has. */
export function summarizeQuotes(quotes: Quote[]): WatchlistSummary {
  const changes = quotes.flatMap((quote) => quote.changePct ?? []);
  if (changes.length === 0) {
    return { risingCount: null, averageChangePct: null };
  }
  return {
    risingCount: changes.filter((change) => change > 0).length,
    averageChangePct: changes.reduce((sum, change) => sum + change) / changes.length,
  };
}
