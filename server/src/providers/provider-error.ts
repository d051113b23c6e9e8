export type ProviderErrorKind =
  | 'unauthorized'
  | 'forbidden'
  | 'notFound'
  | 'invalidRequest'
  | 'invalidResponse'
  | 'refused'
  | 'rateLimited'
  | 'quotaExceeded'
  | 'unavailable'
  | 'timeout';

/** Any other failing HTTP status is `unavailable`. */
export const ERROR_KINDS_BY_STATUS: Partial<Record<number, ProviderErrorKind>> = {
  400: 'invalidRequest',
  401: 'unauthorized',
  402: 'quotaExceeded',
  403: 'forbidden',
  404: 'notFound',
  422: 'invalidRequest',
  423: 'forbidden',
  429: 'rateLimited',
};

/** These affect every request of the account, so a loop over symbols or subreddits stops. */
export const ACCOUNT_ERROR_KINDS: ProviderErrorKind[] = [
  'unauthorized',
  'quotaExceeded',
  'rateLimited',
];

/**
 * The only error that a provider throws. It has no `cause`, because an HTTP client's error holds
 * the request URL and headers, and so the credential.
 */
export class ProviderError extends Error {
  override readonly name = 'ProviderError';

  constructor(
    readonly kind: ProviderErrorKind,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}
