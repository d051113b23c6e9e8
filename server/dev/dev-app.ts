import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';

import { createErrorHandler } from '../src/http/error-handler.js';
import { createLogger } from '../src/logger.js';
import { createFaultRouter, type FaultSwitches } from './faults.js';

/** Puts the fault switches, and CORS for the browser preview, in front of `handlers`. */
export function createDevApp(switches: FaultSwitches, handlers: RequestHandler[]): Express {
  return express()
    .use(cors({ exposedHeaders: ['Retry-After'] }))
    .use(createFaultRouter(switches))
    .use(createErrorHandler(createLogger('silent')))
    .use(handlers);
}
