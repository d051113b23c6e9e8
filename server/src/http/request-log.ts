import type { RequestHandler } from 'express';

import type { Logger } from '../logger.js';

/**
 * Logs one line per response. It holds no client address, header, query string or body, and no
 * path outside `routePaths`, because the client chooses that text.
 */
export function createRequestLogger(logger: Logger, routePaths: string[]): RequestHandler {
  return ({ method, path }, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      logger.info(
        {
          method,
          path: routePaths.includes(path) ? path : null,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        'Request completed',
      );
    });
    next();
  };
}
