import type { Express } from 'express';

import type { AnalysisDependencies } from './analyses/analyse-image.js';
import { analysesRoute } from './analyses/routes.js';
import type { CandleDependencies } from './candles/provider-bars.js';
import { candlesRoute } from './candles/routes.js';
import type { HttpConfig } from './config.js';
import type { FundamentalsDependencies } from './consensus/fundamentals-lookup.js';
import { consensusRoute } from './consensus/routes.js';
import { exchangesRoute } from './exchanges/routes.js';
import { healthRoute, readinessRoute, type ReadinessDependencies } from './health/routes.js';
import { createHttpApp } from './http/http-app.js';
import type { Route } from './http/route.js';
import { mentionsRoute } from './mentions/routes.js';
import { moversRoute } from './movers/routes.js';
import { newsRoute } from './news/routes.js';
import { quotesRoute } from './quotes/routes.js';
import { riskRoute } from './risk/routes.js';
import { screenerRoute, screenerSymbolsRoute } from './screener/routes.js';
import { searchRoute } from './search/routes.js';
import { sectorsRoute } from './sectors/routes.js';
import { signalStatisticsRoute } from './signal-statistics/routes.js';

export type AppDependencies = AnalysisDependencies &
  CandleDependencies &
  FundamentalsDependencies &
  ReadinessDependencies;

export const API_ROUTES: Route<AppDependencies>[] = [
  healthRoute,
  readinessRoute,
  quotesRoute,
  screenerRoute,
  screenerSymbolsRoute,
  moversRoute,
  searchRoute,
  exchangesRoute,
  sectorsRoute,
  candlesRoute,
  consensusRoute,
  riskRoute,
  signalStatisticsRoute,
  newsRoute,
  mentionsRoute,
  analysesRoute,
];

export function createApp(dependencies: AppDependencies, config: HttpConfig): Express {
  return createHttpApp(API_ROUTES, dependencies, config);
}
