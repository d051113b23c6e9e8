import { z } from 'zod';

import { analysisLimitsSchema } from './analyses/config.js';
import { createApp } from './app.js';
import { httpConfigSchema, parseConfig, processConfigSchema } from './config.js';
import { createFundamentalsLookup } from './consensus/fundamentals-lookup.js';
import { runEntryPoint, runWithDependencies } from './entry-point.js';
import { startServer } from './http/server.js';
import { isInitialLoadComplete } from './ingestion/load-status.js';
import { eodhdConfigSchema } from './providers/eodhd/config.js';
import { createBudgetedProvider } from './providers/eodhd/eodhd-provider.js';
import { createEodhdTransport, INTERACTIVE_POLICY } from './providers/eodhd/transport.js';
import { visionConfigSchema } from './providers/openai-compatible/config.js';
import { createOpenAiCompatibleModel } from './providers/openai-compatible/vision-model.js';
import { waitForShutdownSignal } from './shutdown.js';

const apiConfigSchema = z.object({
  ...processConfigSchema.shape,
  ...httpConfigSchema.shape,
  ...eodhdConfigSchema.shape,
  ...visionConfigSchema.shape,
  ...analysisLimitsSchema.shape,
});

await runEntryPoint(async () => {
  const config = parseConfig(apiConfigSchema, process.env);

  await runWithDependencies(config, async (coreDependencies) => {
    const { database, clock, logger } = coreDependencies;
    const transport = createEodhdTransport(config, INTERACTIVE_POLICY);
    const provider = createBudgetedProvider(coreDependencies, config, transport, 'apiLookups');
    const dependencies = {
      ...coreDependencies,
      isInitialLoadComplete: () => isInitialLoadComplete(database),
      marketDataProvider: provider,
      lookUpFundamentals: createFundamentalsLookup(provider, clock),
      visionModel: createOpenAiCompatibleModel(config),
      analysisLimits: config,
    };

    const server = await startServer(createApp(dependencies, config), { port: config.PORT });
    logger.info({ port: server.port }, 'API listening');
    await waitForShutdownSignal();
    await server.close();
  });
});
