import { checkVisionModel } from '../analyses/model-check.js';
import { systemClock } from '../clock.js';
import { parseConfig } from '../config.js';
import { eodhdConfigSchema } from '../providers/eodhd/config.js';
import { visionConfigSchema } from '../providers/openai-compatible/config.js';
import { createOpenAiCompatibleModel } from '../providers/openai-compatible/vision-model.js';
import { parseRedditConfig } from '../providers/reddit/config.js';
import { createRedditProvider } from '../providers/reddit/provider.js';
import { HOUR_MS } from '../time.js';
import type { CheckedService, ProviderCheck } from './check-report.js';
import { createEodhdChecks } from './eodhd-checks.js';

const REMOVAL_CHECK_ITEM_COUNT = 5;

function createVisionChecks(environment: NodeJS.ProcessEnv): ProviderCheck[] {
  const visionModel = createOpenAiCompatibleModel(parseConfig(visionConfigSchema, environment));
  return [
    {
      name: 'blank image',
      async run() {
        await checkVisionModel(visionModel);
        return 'reported as not a chart';
      },
    },
  ];
}

function createRedditChecks(environment: NodeJS.ProcessEnv): ProviderCheck[] {
  const config = parseRedditConfig(environment);
  if (!config) {
    return [];
  }
  const provider = createRedditProvider(config, systemClock);
  const since = new Date(systemClock.now().getTime() - HOUR_MS);
  return config.REDDIT_SUBREDDITS.map((subreddit) => ({
    name: `r/${subreddit}`,
    async run() {
      const { items } = await provider.fetchItems(subreddit, since);
      await provider.fetchRemovedItemIds(
        items.slice(0, REMOVAL_CHECK_ITEM_COUNT).map(({ id }) => id),
      );
      return `items in the last hour ${items.length}`;
    },
  }));
}

export const CHECKED_SERVICES: CheckedService[] = [
  {
    name: 'EODHD',
    createChecks: (environment) =>
      createEodhdChecks(parseConfig(eodhdConfigSchema, environment), systemClock),
  },
  { name: 'Vision model', createChecks: createVisionChecks },
  { name: 'Reddit', createChecks: createRedditChecks },
];
