import {
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';

import { applySymbolRenames } from '../stores/symbolRenames';
import type { ApiClient } from './client';
import { QUOTE_POLL_INTERVAL_MS } from './queryClient';
import type { ApiResponse, Quote } from './types';
import { useResource, type Resource } from './useResource';

/** The first element of the key of every query whose `items` are quotes. */
export const QUOTES_KEY = 'quotes';

type QuoteLookup = ApiResponse<'/quotes'>;
type TimedLookup = Pick<Resource<QuoteLookup>, 'data' | 'updatedAt'>;

interface QuoteItems {
  items: Quote[];
}

interface CachedQuote {
  quote: Quote;
  updatedAt: number;
}

export function getSymbol(quote: Quote): string {
  return quote.symbol;
}

/** Requests at most 100 symbols, and updates the saved records of those that were renamed. */
export async function fetchQuotes(
  api: ApiClient,
  symbols: string[],
  signal?: AbortSignal,
): Promise<QuoteLookup> {
  const lookup = await api.get('/quotes', { symbols: symbols.join(',') }, { signal });
  applySymbolRenames(lookup.renamedSymbols);
  return lookup;
}

function getQueryKey(symbolList: string): QueryKey {
  return [QUOTES_KEY, 'symbols', symbolList];
}

/** Returns the newest copy of every quote that was cached after `minUpdatedAt`, by symbol. */
function indexCachedQuotes(
  queryClient: QueryClient,
  minUpdatedAt: number,
): Map<string, CachedQuote> {
  const states = queryClient
    .getQueryCache()
    .findAll({ queryKey: [QUOTES_KEY] })
    .map((query) => query.state)
    .filter((state) => state.dataUpdatedAt > minUpdatedAt)
    .sort((first, second) => first.dataUpdatedAt - second.dataUpdatedAt);
  const cachedQuoteBySymbol = new Map<string, CachedQuote>();

  for (const state of states) {
    const data = state.data as QuoteItems | InfiniteData<QuoteItems>;
    const pages = 'pages' in data ? data.pages : [data];
    for (const quote of pages.flatMap((page) => page.items)) {
      cachedQuoteBySymbol.set(quote.symbol, { quote, updatedAt: state.dataUpdatedAt });
    }
  }
  return cachedQuoteBySymbol;
}

/** Replaces each missing or older quote of `response` with the copy that another list has. */
function mergeCachedQuotes(
  queryClient: QueryClient,
  symbols: string[],
  response: TimedLookup,
): TimedLookup {
  const { data, updatedAt } = response;
  const newerQuotes = indexCachedQuotes(queryClient, updatedAt);
  const entries = data
    ? data.items.map((quote) => newerQuotes.get(quote.symbol) ?? { quote, updatedAt })
    : symbols.flatMap((symbol) => newerQuotes.get(symbol) ?? []);
  if (entries.length === 0) {
    return response;
  }
  const items = entries.map((entry) => entry.quote);
  return {
    data: { unknownSymbols: [], renamedSymbols: [], ...data, items },
    updatedAt: Math.min(...entries.map((entry) => entry.updatedAt)),
  };
}

/** Without this, each edit of a watchlist would leave another copy of its quotes in the cache. */
function useSupersededQueryRemoval(symbolList: string, hasResponse: boolean): void {
  const queryClient = useQueryClient();
  const previousSymbolList = useRef(symbolList);

  useEffect(() => {
    if (hasResponse && previousSymbolList.current !== symbolList) {
      queryClient.removeQueries({ queryKey: getQueryKey(previousSymbolList.current) });
      previousSymbolList.current = symbolList;
    }
  }, [queryClient, symbolList, hasResponse]);
}

/** Polls the quotes of at most 100 symbols in one request, starting from any cached copies. */
export function useQuotes(symbols: string[]): Resource<QuoteLookup> {
  const queryClient = useQueryClient();
  const symbolList = [...symbols].sort().join(',');
  const { data, updatedAt, ...status } = useResource({
    queryKey: getQueryKey(symbolList),
    fetchData: (api, signal) => fetchQuotes(api, symbols, signal),
    enabled: symbols.length > 0,
    refetchInterval: QUOTE_POLL_INTERVAL_MS,
    meta: { persistence: 'preferred' },
  });
  useSupersededQueryRemoval(symbolList, data !== undefined);

  const mergedLookup = useMemo(
    () => mergeCachedQuotes(queryClient, symbolList.split(','), { data, updatedAt }),
    [queryClient, symbolList, data, updatedAt],
  );
  return { ...status, ...mergedLookup };
}
