import { defineRoute } from '../http/route.js';
import { createProviderBars, type CandleDependencies } from './provider-bars.js';
import { loadCandleSeries } from './queries.js';
import { candleQuerySchema, candleSeriesSchema } from './schemas.js';

export const candlesRoute = defineRoute({
  method: 'get',
  path: '/candles',
  summary: "Get a stock's candles for a chart range",
  input: candleQuerySchema,
  output: candleSeriesSchema,
  errorCodes: ['not_found'],
  createHandler: (dependencies: CandleDependencies) => {
    const providerBars = createProviderBars(dependencies);
    return ({ symbol, range }) =>
      loadCandleSeries(dependencies.database, providerBars, symbol, range);
  },
});
