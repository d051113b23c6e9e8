import { ProviderError } from '../../providers/provider-error.js';
import { HOUR_MS, MINUTE_MS } from '../../time.js';

const BACKOFF_FACTOR = 4;
/** The provider bills an invalid response, so it is not requested again without limit. */
const MAX_INVALID_RESPONSE_RETRIES = 3;

/** Returns null when a retry cannot help, so that the job waits for its next scheduled time. */
export function getRetryDelayMs(error: unknown, failureCount: number): number | null {
  const backoffMs = Math.min(MINUTE_MS * BACKOFF_FACTOR ** (failureCount - 1), HOUR_MS);
  if (!(error instanceof ProviderError)) {
    return backoffMs;
  }
  switch (error.kind) {
    case 'forbidden':
    case 'notFound':
    case 'invalidRequest':
      return null;
    case 'invalidResponse':
      return failureCount <= MAX_INVALID_RESPONSE_RETRIES ? backoffMs : null;
    default:
      return error.retryAfterSeconds === undefined
        ? backoffMs
        : Math.min(error.retryAfterSeconds * 1000, HOUR_MS);
  }
}
