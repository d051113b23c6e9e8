import type { Express } from 'express';

import type { HttpConfig } from './config.js';
import { healthRoute, readinessRoute, type ReadinessDependencies } from './health/routes.js';
import { createHttpApp } from './http/http-app.js';
import type { Route } from './http/route.js';

export type AppDependencies = ReadinessDependencies;

export const API_ROUTES: Route<AppDependencies>[] = [healthRoute, readinessRoute];

export function createApp(dependencies: AppDependencies, config: HttpConfig): Express {
  return createHttpApp(API_ROUTES, dependencies, config);
}
