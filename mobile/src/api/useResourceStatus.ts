import { useQueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { ApiError } from './ApiError';
import { refreshQuery } from './refreshQuery';
import { useIsOnline } from './useIsOnline';

export type FailureReason = 'offline' | 'unreachable' | 'rateLimited' | 'serverError';

export interface ResourceStatus {
  /** Why the data cannot be refreshed now. It is set from the first failed attempt on. */
  failure: FailureReason | null;
  /** The time of the latest successful response, in epoch milliseconds. */
  updatedAt: number;
  /** Requests the data at once, without waiting for a scheduled retry. */
  refresh: () => Promise<void>;
}

type QueryStatus = Pick<UseQueryResult, 'error' | 'failureReason' | 'dataUpdatedAt'>;

function classifyFailure(error: Error | null): FailureReason | null {
  if (error === null) {
    return null;
  }
  const code = error instanceof ApiError ? error.code : null;
  if (code === 'network_error' || code === 'timeout') {
    return 'unreachable';
  }
  return code === 'rate_limited' ? 'rateLimited' : 'serverError';
}

export function useResourceStatus(queryKey: QueryKey, query: QueryStatus): ResourceStatus {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const requestFailure = classifyFailure(query.failureReason ?? query.error);

  return {
    failure: isOnline ? requestFailure : 'offline',
    updatedAt: query.dataUpdatedAt,
    refresh: () => refreshQuery(queryClient, queryKey),
  };
}
