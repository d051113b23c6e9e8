import ky from 'ky';
import pThrottle from 'p-throttle';

import type { EodhdConfig } from './config.js';
import { convertRequestError } from './errors.js';

const MAX_RETRY_AFTER_MS = 60_000;

interface RequestPolicy {
  /** Covers all attempts and the response body. */
  timeoutMs: number;
  /** Retries after a 429, a 5xx or a network error. */
  retryCount: number;
  /** Doubles with each retry. A `Retry-After` header takes precedence. */
  firstRetryDelayMs: number;
}

export const BACKGROUND_POLICY: RequestPolicy = {
  timeoutMs: 180_000,
  retryCount: 2,
  firstRetryDelayMs: 5_000,
};

/** For a caller that a user is waiting on. */
export const INTERACTIVE_POLICY: RequestPolicy = {
  timeoutMs: 8_000,
  retryCount: 0,
  firstRetryDelayMs: 0,
};

export interface EodhdRequest {
  route: string;
  /** The symbol or market that follows `route` in the path. It is never logged. */
  subject?: string;
  query?: Record<string, string | number | undefined>;
  /** The weight of the request in the daily quota. */
  callCount: number;
}

/** Resolves to the JSON body, or rejects with a `ProviderError`. */
export type EodhdTransport = (request: EodhdRequest) => Promise<unknown>;

/** Create one per process, because it paces the requests that pass through it. */
export function createEodhdTransport(config: EodhdConfig, policy: RequestPolicy): EodhdTransport {
  const throttle = pThrottle({
    limit: config.EODHD_REQUESTS_PER_SECOND,
    interval: 1000,
    strict: true,
  });
  const httpClient = ky.create({
    prefixUrl: config.EODHD_BASE_URL,
    fetch: throttle(fetch),
    // ky's own timeout ends when the headers arrive, so each request passes a signal.
    timeout: false,
    retry: {
      limit: policy.retryCount,
      delay: (attemptCount) => policy.firstRetryDelayMs * 2 ** (attemptCount - 1),
      maxRetryAfter: MAX_RETRY_AFTER_MS,
    },
  });

  return async ({ route, subject, query }) => {
    const path = subject === undefined ? route : `${route}/${encodeURIComponent(subject)}`;
    const searchParams = { ...query, api_token: config.EODHD_API_TOKEN, fmt: 'json' };
    const signal = AbortSignal.timeout(policy.timeoutMs);
    try {
      return await httpClient.get(path, { searchParams, signal }).json();
    } catch (error) {
      throw convertRequestError(route, signal.aborted ? signal.reason : error);
    }
  };
}
