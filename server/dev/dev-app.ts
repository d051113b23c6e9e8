import cors from 'cors';
import express, { type Express } from 'express';

import { createErrorHandler } from '../src/http/error-handler.js';
import { createLogger } from '../src/logger.js';
import { createFaultRouter } from './faults.js';

/** Puts the fault switches, and CORS for the browser preview, in front of the production app. */
export function createDevApp(productionApp: Express): Express {
  return express()
    .use(cors({ exposedHeaders: ['Retry-After'] }))
    .use(createFaultRouter())
    .use(createErrorHandler(createLogger('silent')))
    .use(productionApp);
}
