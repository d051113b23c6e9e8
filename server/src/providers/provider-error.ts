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
