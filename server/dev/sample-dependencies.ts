import { analysisLimitsSchema } from '../src/analyses/config.js';
import type { AppDependencies } from '../src/app.js';
import { createFundamentalsLookup } from '../src/consensus/fundamentals-lookup.js';
import type { CoreDependencies } from '../src/dependencies.js';
import { isInitialLoadComplete } from '../src/ingestion/load-status.js';
import { SampleMarketProvider } from './sample-market/sample-market-provider.js';
import { createFakeVisionModel } from './vision/fake-vision-model.js';

/** Returns what every route needs, on the sample market, for a test or a benchmark. */
export function createSampleDependencies(
  dependencies: CoreDependencies,
  stockCount: number,
): AppDependencies {
  const provider = new SampleMarketProvider(dependencies.clock, stockCount);
  return {
    ...dependencies,
    marketDataProvider: provider,
    lookUpFundamentals: createFundamentalsLookup(provider, dependencies.clock),
    analysisLimits: analysisLimitsSchema.parse({}),
    visionModel: createFakeVisionModel(dependencies, () => 'none'),
    isInitialLoadComplete: () => isInitialLoadComplete(dependencies.database),
  };
}
