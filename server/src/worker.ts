import { parseConfig, processConfigSchema } from './config.js';
import { runEntryPoint, runWithDependencies } from './entry-point.js';
import { MARKETS } from './exchanges/exchanges.js';
import { createJobDependencies } from './jobs/job-dependencies.js';
import { createJobs } from './jobs/job-list.js';
import { createRedditJobs } from './jobs/news-jobs.js';
import { startJobQueue } from './jobs/scheduler/job-queue.js';
import { eodhdConfigSchema } from './providers/eodhd/config.js';
import { BACKGROUND_POLICY, createEodhdTransport } from './providers/eodhd/transport.js';
import { parseRedditConfig } from './providers/reddit/config.js';
import { createRedditProvider } from './providers/reddit/provider.js';
import { waitForShutdownSignal } from './shutdown.js';

await runEntryPoint(async () => {
  const config = parseConfig(processConfigSchema.extend(eodhdConfigSchema.shape), process.env);
  const redditConfig = parseRedditConfig(process.env);

  await runWithDependencies(config, async (coreDependencies) => {
    const { clock, logger } = coreDependencies;
    const transport = createEodhdTransport(config, BACKGROUND_POLICY);
    const dependencies = createJobDependencies(coreDependencies, config, transport);
    const jobs = createJobs(MARKETS.map(({ code }) => code));
    if (redditConfig) {
      const redditProvider = createRedditProvider(redditConfig, clock);
      jobs.push(...createRedditJobs(redditProvider, redditConfig.REDDIT_SUBREDDITS));
    }

    const shutdownSignal = waitForShutdownSignal().then(() => 'signal');
    const runner = await startJobQueue(dependencies, config.DATABASE_URL, jobs);
    logger.info(
      { jobCount: jobs.length, isRedditEnabled: redditConfig !== null },
      'Worker started',
    );
    if ((await Promise.race([shutdownSignal, runner.promise])) !== 'signal') {
      throw new Error('The job queue stopped without a shutdown signal');
    }
    logger.info('Waiting for the running jobs to stop');
    await runner.stop();
  });
});
