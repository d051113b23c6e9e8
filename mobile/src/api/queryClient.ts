import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './ApiError';

const RETRY_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 30_000;
const STALE_TIME_MS = 30_000;
const RETENTION_MS = 14 * 24 * 60 * 60_000;

/** The polling interval of a visible list of quotes. */
export const QUOTE_POLL_INTERVAL_MS = 60_000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** `none` is never written to storage, and `preferred` is the last to be evicted from it. */
      persistence?: 'none' | 'preferred';
    };
  }
}

function isRetryable(error: unknown): boolean {
  if (!(error instanceof ApiError)) {
    return false;
  }
  return error.status === null || error.status === 429 || error.status >= 500;
}

/** Every query keeps its data after a failure, and retries after 30, 60 and 120 s. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: RETENTION_MS,
        retry: (retryIndex, error) => retryIndex < RETRY_COUNT && isRetryable(error),
        retryDelay: (retryIndex) => FIRST_RETRY_DELAY_MS * 2 ** retryIndex,
      },
    },
  });
}
