import { pino, type DestinationStream, type Logger } from 'pino';

import { unwrapQueryError } from './database/errors.js';

export type { Logger };

/**
 * Keeps only the fields that cannot hold request data or credentials. Query errors carry their
 * SQL parameters, and HTTP client errors carry the request URL and headers.
 */
function serializeError(error: unknown): object {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) {
    return { type: typeof cause };
  }
  return { type: cause.name, message: cause.message, stack: cause.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
