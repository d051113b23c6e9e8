import { QUOTE_POLL_INTERVAL_MS } from './queryClient';
import { getSymbol, QUOTES_KEY } from './quoteQueries';
import type { ApiQuery, ApiResponse } from './types';
import { usePagedResource, type PagedResource } from './usePagedResource';
import { useResource, type Resource } from './useResource';

const SEARCH_RETENTION_MS = 10 * 60_000;

export function useMovers(query: ApiQuery<'/movers'>): PagedResource<ApiResponse<'/movers'>> {
  return usePagedResource({
    queryKey: [QUOTES_KEY, 'movers', query],
    fetchPage: (api, offset, signal) => api.get('/movers', { ...query, offset }, { signal }),
    getItemKey: getSymbol,
    refetchInterval: QUOTE_POLL_INTERVAL_MS,
    meta: { persistence: 'preferred' },
  });
}

export function useStockSearch(query: string): PagedResource<ApiResponse<'/search'>> {
  return usePagedResource({
    queryKey: [QUOTES_KEY, 'search', query],
    fetchPage: (api, offset, signal) => api.get('/search', { query, offset }, { signal }),
    getItemKey: getSymbol,
    enabled: query !== '',
    gcTime: SEARCH_RETENTION_MS,
    meta: { persistence: 'none' },
  });
}

export function useExchanges(): Resource<ApiResponse<'/exchanges'>> {
  return useResource({
    queryKey: ['exchanges'],
    fetchData: (api, signal) => api.get('/exchanges', undefined, { signal }),
    refetchInterval: QUOTE_POLL_INTERVAL_MS,
  });
}
