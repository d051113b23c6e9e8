import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { NEWS_KEY } from './newsQueries';
import type { ApiQuery, ApiResponse, Quote } from './types';
import { useResource, type Resource } from './useResource';

/** The first element of the key of every query whose response changes with the stock's quote. */
const QUOTE_DERIVED_KEY = 'quoteDerived';
const CONSENSUS_KEY = 'consensus';

export type CandleRange = ApiQuery<'/candles'>['range'];
export type CandleSeries = ApiResponse<'/candles'>;
export type Consensus = ApiResponse<'/consensus'>;
export type RiskReport = ApiResponse<'/risk'>;

export function useCandles(symbol: string, range: CandleRange): Resource<CandleSeries> {
  return useResource({
    queryKey: [QUOTE_DERIVED_KEY, symbol, 'candles', range],
    fetchData: (api, signal) => api.get('/candles', { symbol, range }, { signal }),
  });
}

export function useRiskReport(symbol: string): Resource<RiskReport> {
  return useResource({
    queryKey: [QUOTE_DERIVED_KEY, symbol, 'risk'],
    fetchData: (api, signal) => api.get('/risk', { symbol }, { signal }),
  });
}

export function useSignalStatistics(symbol: string): Resource<ApiResponse<'/signal-statistics'>> {
  return useResource({
    queryKey: [QUOTE_DERIVED_KEY, symbol, 'signalStatistics'],
    fetchData: (api, signal) => api.get('/signal-statistics', { symbol }, { signal }),
  });
}

export function useConsensus(symbol: string): Resource<Consensus> {
  return useResource({
    queryKey: [CONSENSUS_KEY, symbol],
    fetchData: (api, signal) => api.get('/consensus', { symbol }, { signal }),
  });
}

/** Requests the candles, risks and track record again whenever `quote` is replaced. */
export function useQuoteDerivedRefresh({ symbol, fetchedAt }: Quote): void {
  const queryClient = useQueryClient();
  const previousFetchedAt = useRef(fetchedAt);

  useEffect(() => {
    if (previousFetchedAt.current !== fetchedAt) {
      previousFetchedAt.current = fetchedAt;
      void queryClient.invalidateQueries({ queryKey: [QUOTE_DERIVED_KEY, symbol] });
    }
  }, [queryClient, symbol, fetchedAt]);
}

/** Returns a function that requests everything about the stock again, except its quote. */
export function useRefreshStockData(symbol: string): () => void {
  const queryClient = useQueryClient();
  const queryKeys = [
    [QUOTE_DERIVED_KEY, symbol],
    [CONSENSUS_KEY, symbol],
    [NEWS_KEY, { symbol }],
  ];

  return () => queryKeys.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
}
