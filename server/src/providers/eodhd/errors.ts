import { HTTPError } from 'ky';

import { ERROR_KINDS_BY_STATUS, ProviderError } from '../provider-error.js';

/** Uses no text from `error`: its URL holds the token, and a response body may repeat it. */
export function convertRequestError(route: string, error: unknown): ProviderError {
  if (error instanceof HTTPError) {
    const { status, headers } = error.response;
    return new ProviderError(
      ERROR_KINDS_BY_STATUS[status] ?? 'unavailable',
      `EODHD /${route} responded with status ${status}`,
      Number(headers.get('retry-after')) || undefined,
    );
  }
  if (error instanceof SyntaxError) {
    return new ProviderError('invalidResponse', `EODHD /${route} responded with invalid JSON`);
  }
  if (error instanceof DOMException) {
    return new ProviderError('timeout', `EODHD /${route} timed out`);
  }
  return new ProviderError('unavailable', `EODHD /${route} failed with a network error`);
}
