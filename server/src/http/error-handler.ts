import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';

import { isDatabaseUnavailable } from '../database/errors.js';
import type { Logger } from '../logger.js';
import { ProviderError } from '../providers/provider-error.js';
import { ApiError, STATUS_BY_ERROR_CODE } from './api-error.js';

/** The shape of the errors that Express and its body parser raise for a malformed request. */
const clientErrorSchema = z.object({ status: z.number().min(400).max(499), message: z.string() });

function convertProviderError({ kind, retryAfterSeconds }: ProviderError): ApiError {
  const message = `Provider request failed (${kind})`;
  switch (kind) {
    case 'timeout':
      return new ApiError('provider_timeout', message);
    case 'refused':
      return new ApiError('provider_refused', message);
    case 'rateLimited':
    case 'quotaExceeded':
      return new ApiError('service_unavailable', message, retryAfterSeconds);
    default:
      return new ApiError('provider_error', message);
  }
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof ProviderError) {
    return convertProviderError(error);
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable');
  }
  const clientError = clientErrorSchema.safeParse(error);
  if (clientError.success) {
    const { status, message } = clientError.data;
    return new ApiError(status === 413 ? 'payload_too_large' : 'invalid_request', message);
  }
  return new ApiError('internal_error', 'Internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { code, message, retryAfterSeconds } = convertToApiError(error);
    const status = STATUS_BY_ERROR_CODE[code];
    // An ApiError, such as that of /ready during the initial load, has no cause to investigate.
    if (status >= 500 && !(error instanceof ApiError)) {
      logger.error({ err: error }, 'Request failed');
    }
    if (retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(Math.max(1, Math.ceil(retryAfterSeconds))));
    }
    response.status(status).json({ error: { code, message } });
  };
}
