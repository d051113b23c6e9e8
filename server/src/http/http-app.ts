import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';

import type { HttpConfig } from '../config.js';
import type { Logger } from '../logger.js';
import { ApiError } from './api-error.js';
import { createErrorHandler } from './error-handler.js';
import { createRateLimiter } from './rate-limit.js';
import { createRequestLogger } from './request-log.js';
import type { Route } from './route.js';

const MAX_JSON_BODY_SIZE = '64kb';

/** Mounts `routes` behind the production middleware. */
export function createHttpApp<Dependencies extends { logger: Logger }>(
  routes: Route<NoInfer<Dependencies>>[],
  dependencies: Dependencies,
  config: HttpConfig,
): Express {
  const app = express();
  const routePaths = routes.map(({ contract }) => contract.path);

  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  app.use(createRequestLogger(dependencies.logger, routePaths));
  app.use(helmet());
  app.use(createRateLimiter({ requestCount: config.RATE_LIMIT_PER_MINUTE, windowSeconds: 60 }));
  app.use(compression());
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));

  for (const { contract, createHandlers } of routes) {
    app[contract.method](contract.path, createHandlers(dependencies));
  }

  app.use(({ method, path }) => {
    throw new ApiError('not_found', `No route matches ${method} ${path}`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
