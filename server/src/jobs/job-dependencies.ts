import { createCallBudget } from '../call-budget/call-budget.js';
import type { CoreDependencies } from '../dependencies.js';
import type { EodhdConfig } from '../providers/eodhd/config.js';
import { createBudgetedProvider } from '../providers/eodhd/eodhd-provider.js';
import type { EodhdTransport } from '../providers/eodhd/transport.js';
import type { JobDependencies } from './scheduler/job.js';

export function createJobDependencies(
  dependencies: CoreDependencies,
  config: EodhdConfig,
  transport: EodhdTransport,
): JobDependencies {
  return {
    ...dependencies,
    getProvider: (purpose) => createBudgetedProvider(dependencies, config, transport, purpose),
    getAvailableCalls: (purpose) =>
      createCallBudget(dependencies, purpose, config.EODHD_DAILY_CALL_LIMIT).getAvailableCalls(),
  };
}
