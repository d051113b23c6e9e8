import {
  Logger as QueueLogger,
  makeWorkerUtils,
  run,
  runMigrations,
  type Runner,
  type SharedOptions,
} from 'graphile-worker';

import type { Logger } from '../../logger.js';
import { markFailedJobsDue } from './job-states.js';
import type { Job, JobDependencies } from './job.js';
import { createTaskList, CRONTAB, triggerEnqueue } from './queue-tasks.js';

const CONCURRENT_JOB_COUNT = 5;

function getQueueOptions(databaseUrl: string, logger: Logger): SharedOptions {
  // The queue reports every finished entry as 'info', which runJob does in more detail.
  const queueLogger = new QueueLogger(() => (level: string, message) => {
    logger[level === 'error' || level === 'warning' ? 'warn' : 'debug'](message);
  });
  return { connectionString: databaseUrl, logger: queueLogger };
}

export function migrateJobQueue(databaseUrl: string, logger: Logger): Promise<void> {
  return runMigrations(getQueueOptions(databaseUrl, logger));
}

/** Deletes the entries that killed workers and database outages left behind. */
async function deleteAbandonedEntries(options: SharedOptions): Promise<void> {
  const queue = await makeWorkerUtils(options);
  await queue.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] });
  await queue.release();
}

/** Runs each of `jobs` whenever it is due. An earlier job in the list has a higher priority. */
export async function startJobQueue(
  dependencies: JobDependencies,
  databaseUrl: string,
  jobs: Job[],
): Promise<Runner> {
  const options = getQueueOptions(databaseUrl, dependencies.logger);
  // A restart often follows a corrected credential, so failed jobs do not wait out their backoff.
  await markFailedJobsDue(dependencies);
  await deleteAbandonedEntries(options);
  const runner = await run({
    ...options,
    taskList: createTaskList(dependencies, jobs),
    crontab: CRONTAB,
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 0,
  });
  await triggerEnqueue(runner.addJob);
  return runner;
}
