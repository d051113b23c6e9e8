import { QUOTE_POLL_INTERVAL_MS } from './queryClient';
import { getSymbol, QUOTES_KEY } from './quoteQueries';
import type { ApiBody, ApiResponse } from './types';
import { usePagedResource, type PagedResource } from './usePagedResource';
import { useResource, type Resource } from './useResource';

export function useScreenerResults(
  request: ApiBody<'/screener'>,
): PagedResource<ApiResponse<'/screener'>> {
  return usePagedResource({
    queryKey: [QUOTES_KEY, 'screener', request],
    fetchPage: (api, offset, signal) => api.post('/screener', { ...request, offset }, { signal }),
    getItemKey: getSymbol,
    refetchInterval: QUOTE_POLL_INTERVAL_MS,
  });
}

/** Requests every matching symbol. The response is never cached, since it records this run. */
export function useScreenerSymbols(
  filter: ApiBody<'/screener/symbols'>,
  enabled: boolean,
): Resource<ApiResponse<'/screener/symbols'>> {
  return useResource({
    queryKey: ['screenerSymbols', filter],
    fetchData: (api, signal) => api.post('/screener/symbols', filter, { signal }),
    enabled,
    staleTime: Infinity,
    gcTime: 0,
    meta: { persistence: 'none' },
  });
}

export function useSectors(): Resource<ApiResponse<'/sectors'>> {
  return useResource({
    queryKey: ['sectors'],
    fetchData: (api, signal) => api.get('/sectors', undefined, { signal }),
  });
}
