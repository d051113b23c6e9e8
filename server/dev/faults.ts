import { setTimeout } from 'node:timers/promises';

import express, { Router } from 'express';
import { z } from 'zod';

import { ApiError } from '../src/http/api-error.js';
import { parseInput } from '../src/http/validation.js';

const MAX_DELAY_MS = 600_000;
const RETRY_AFTER_SECONDS = 30;

const faultsSchema = z.strictObject({
  delayMs: z.int().min(0).max(MAX_DELAY_MS).default(0),
  failure: z.enum(['none', 'rateLimit', 'serverError', 'timeout']).default('none'),
  pathPrefix: z.string().startsWith('/').default('/'),
});

/** Serves the switches at /dev/faults, and applies them to the routes mounted after it. */
export function createFaultRouter(): Router {
  let faults = faultsSchema.parse({});
  const router = Router();

  router.get('/dev/faults', (_request, response) => {
    response.json(faults);
  });
  router.put('/dev/faults', express.json({ type: '*/*' }), (request, response) => {
    faults = parseInput(faultsSchema, request.body);
    response.json(faults);
  });

  router.use(async ({ path }, _response, next) => {
    const { delayMs, failure, pathPrefix } = faults;
    if (!path.startsWith(pathPrefix)) {
      next();
      return;
    }
    if (delayMs > 0) {
      await setTimeout(delayMs);
    }
    switch (failure) {
      case 'rateLimit':
        throw new ApiError('rate_limited', 'Injected by /dev/faults', RETRY_AFTER_SECONDS);
      case 'serverError':
        throw new ApiError('service_unavailable', 'Injected by /dev/faults');
      case 'timeout':
        // The request stays open until the client's own timeout closes it.
        return;
      case 'none':
        next();
    }
  });
  return router;
}
