import type { AppDependencies } from '../src/app.js';
import { parseConfig } from '../src/config.js';
import { createFundamentalsLookup } from '../src/consensus/fundamentals-lookup.js';
import { createLogger } from '../src/logger.js';
import { visionConfigSchema } from '../src/providers/openai-compatible/config.js';
import { createOpenAiCompatibleModel } from '../src/providers/openai-compatible/vision-model.js';
import type { DevConfig } from './config.js';
import type { FaultSwitches } from './faults.js';
import type { MarketSource } from './market-source.js';
import { openDatabase } from './open-database.js';
import { createFakeVisionModel } from './vision/fake-vision-model.js';

export async function createDevDependencies(
  config: DevConfig,
  { provider, clock, fingerprint }: MarketSource,
  switches: FaultSwitches,
): Promise<Omit<AppDependencies, 'isInitialLoadComplete'>> {
  const logger = createLogger(config.LOG_LEVEL);
  const database = await openDatabase(config.DATABASE_URL, fingerprint, logger);
  const coreDependencies = { database, clock, logger };
  return {
    ...coreDependencies,
    marketDataProvider: provider,
    lookUpFundamentals: createFundamentalsLookup(provider, clock),
    analysisLimits: config,
    visionModel: process.env.VISION_BASE_URL
      ? createOpenAiCompatibleModel(parseConfig(visionConfigSchema, process.env))
      : createFakeVisionModel(coreDependencies, () => switches.current.vision),
  };
}
