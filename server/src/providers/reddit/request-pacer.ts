import type { Clock } from '../../clock.js';
import { ProviderError } from '../provider-error.js';
import type { RedditResponse } from './transport.js';

const DEFAULT_RETRY_AFTER_SECONDS = 60;

/** A longer delay fails the request instead, so that it does not occupy a worker. */
const MAX_DELAY_MS = 10_000;

function readNumberHeader(headers: Headers, name: string): number | null {
  const value = Number.parseFloat(headers.get(name) ?? '');
  return Number.isFinite(value) ? value : null;
}

function getDelaySeconds({ status, headers }: RedditResponse): number {
  const resetSeconds = readNumberHeader(headers, 'x-ratelimit-reset');
  if (status === 429) {
    return readNumberHeader(headers, 'retry-after') ?? resetSeconds ?? DEFAULT_RETRY_AFTER_SECONDS;
  }
  const remainingCount = readNumberHeader(headers, 'x-ratelimit-remaining');
  if (resetSeconds === null || remainingCount === null) {
    return 0;
  }
  return resetSeconds / Math.max(remainingCount, 1);
}

/** Spreads the remaining requests of a rate-limit window evenly over its remaining time. */
export class RequestPacer {
  private nextRequestTimeMs = 0;

  constructor(private readonly clock: Clock) {}

  recordResponse(response: RedditResponse): void {
    this.nextRequestTimeMs = this.clock.now().getTime() + getDelaySeconds(response) * 1000;
  }

  /** Returns the delay before the next request, or throws `rateLimited` when it is too long. */
  getDelayMs(): number {
    const delayMs = Math.max(0, this.nextRequestTimeMs - this.clock.now().getTime());
    if (delayMs > MAX_DELAY_MS) {
      const seconds = Math.ceil(delayMs / 1000);
      throw new ProviderError(
        'rateLimited',
        `Reddit allows the next request in ${seconds} s`,
        seconds,
      );
    }
    return delayMs;
  }
}
