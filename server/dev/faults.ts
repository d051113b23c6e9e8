import { setTimeout } from 'node:timers/promises';

import express, { Router } from 'express';
import { z } from 'zod';

import { ApiError } from '../src/http/api-error.js';
import { parseInput } from '../src/http/validation.js';
import { VISION_FAULTS } from './vision/fake-vision-model.js';

const MAX_DELAY_MS = 600_000;
const RETRY_AFTER_SECONDS = 30;

const faultsSchema = z.strictObject({
  delayMs: z.int().min(0).max(MAX_DELAY_MS).default(0),
  failure: z.enum(['none', 'rateLimit', 'serverError', 'timeout']).default('none'),
  pathPrefix: z.string().startsWith('/').default('/'),
  vision: z.enum(VISION_FAULTS).default('none'),
});

export interface FaultSwitches {
  current: z.infer<typeof faultsSchema>;
}

export function createFaultSwitches(): FaultSwitches {
  return { current: faultsSchema.parse({}) };
}

/** Serves the switches at /dev/faults, and applies them to the routes mounted after it. */
export function createFaultRouter(switches: FaultSwitches): Router {
  const router = Router();

  router.get('/dev/faults', (_request, response) => {
    response.json(switches.current);
  });
  router.put('/dev/faults', express.json({ type: '*/*' }), (request, response) => {
    switches.current = parseInput(faultsSchema, request.body);
    response.json(switches.current);
  });

  router.use(async ({ path }, _response, next) => {
    const { delayMs, failure, pathPrefix } = switches.current;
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
