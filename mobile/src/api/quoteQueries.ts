import { useQueryClient, type InfiniteData, type QueryClient } from '@tanstack/react-query';

import { QUOTE_POLL_INTERVAL_MS } from './queryClient';
import type { ApiResponse, Quote } from './types';
import { useResource, type Resource } from './useResource';

/** The first element of the key of every query whose `items` are quotes. */
export const QUOTES_KEY = 'quotes';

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

/** Returns the newest copy of each of `symbols` that any cached list holds. */
function findCachedQuotes(queryClient: QueryClient, symbols: string[]): CachedQuote[] {
  const queries = queryClient.getQueryCache().findAll({ queryKey: [QUOTES_KEY] });
  const states = queries.map((query) => query.state);
  const cachedQuoteBySymbol = new Map<string, CachedQuote>();

  for (const state of states.sort((first, second) => first.dataUpdatedAt - second.dataUpdatedAt)) {
    const data = (state.data ?? { items: [] }) as QuoteItems | InfiniteData<QuoteItems>;
    const pages = 'pages' in data ? data.pages : [data];
    for (const quote of pages.flatMap((page) => page.items)) {
      cachedQuoteBySymbol.set(quote.symbol, { quote, updatedAt: state.dataUpdatedAt });
    }
  }
  return symbols.flatMap((symbol) => cachedQuoteBySymbol.get(symbol) ?? []);
}

/**
 * Polls the quotes of at most 100 symbols in one request. Until that request first succeeds, it
 * returns whichever of them other lists have cached.
 */
export function useQuotes(symbols: string[]): Resource<ApiResponse<'/quotes'>> {
  const queryClient = useQueryClient();
  const symbolList = [...symbols].sort().join(',');
  const resource = useResource({
    queryKey: [QUOTES_KEY, 'symbols', symbolList],
    fetchData: (api, signal) => api.get('/quotes', { symbols: symbolList }, { signal }),
    enabled: symbols.length > 0,
    refetchInterval: QUOTE_POLL_INTERVAL_MS,
    meta: { persistence: 'preferred' },
  });

  const cachedQuotes = resource.data ? [] : findCachedQuotes(queryClient, symbols);
  if (cachedQuotes.length === 0) {
    return resource;
  }
  return {
    ...resource,
    data: { items: cachedQuotes.map(({ quote }) => quote), unknownSymbols: [], renamedSymbols: [] },
    updatedAt: Math.min(...cachedQuotes.map(({ updatedAt }) => updatedAt)),
  };
}
