import { z } from 'zod';

const errorCodeSchema = z
  .enum([
    'invalid_request',
    'not_found',
    'payload_too_large',
    'not_a_chart',
    'rate_limited',
    'capacity_exceeded',
    'internal_error',
    'provider_error',
    'provider_refused',
    'service_unavailable',
    'provider_timeout',
  ])
  .meta({ id: 'ErrorCode' });

export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  not_found: 404,
  payload_too_large: 413,
  not_a_chart: 422,
  rate_limited: 429,
  capacity_exceeded: 429,
  internal_error: 500,
  provider_error: 502,
  provider_refused: 502,
  service_unavailable: 503,
  provider_timeout: 504,
};

export const errorResponseSchema = z
  .object({ error: z.object({ code: errorCodeSchema, message: z.string() }) })
  .meta({ id: 'ErrorResponse' });

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}
