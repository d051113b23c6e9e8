import supertest from 'supertest';

import { httpConfigSchema, type HttpConfig } from '../src/config.js';
import { createHttpApp } from '../src/http/http-app.js';

/** Returns an HTTP client for `routes` behind the production middleware. */
export function createTestClient(routes, dependencies, config: Partial<HttpConfig> = {}) {
  return supertest(createHttpApp(routes, dependencies, httpConfigSchema.parse(config)));
}
