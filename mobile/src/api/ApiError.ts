import type { ErrorCode } from './types';

/** The server's codes, and those of a request that produced no usable response. */
export type ApiErrorCode =
  ErrorCode | 'network_error' | 'timeout' | 'cancelled' | 'malformed_response';

/** The only error that the API client throws. Screens translate `code`, never `message`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** Null when there was no HTTP error status. */
  readonly status: number | null;

  constructor(code: ApiErrorCode, path: string, status: number | null = null) {
    super(`Request to ${path} failed with ${code} (status ${status ?? 'none'})`);
    this.code = code;
    this.status = status;
  }
}
