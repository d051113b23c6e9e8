import {
  Logger as QueueLogger,
  makeWorkerUtils,
  run,
  runMigrations,
  type Runner,
  type SharedOptions,
  type TaskList,
} from 'graphile-worker';
import { z } from 'zod';

import type { Logger } from '../../logger.js';
import { runWithJobLock } from './job-lock.js';
import { findDueJobs, runJob } from './job-runner.js';
import { markFailedJobsDue } from './job-states.js';
import type { Job, JobDependencies } from './job.js';

const CONCURRENT_JOB_COUNT = 5;

// Every queue entry gets one attempt: job_states decides about retries, and the next minute's
// enqueueDueJobs replaces an entry that was lost.
const ENQUEUE_OPTIONS = { maxAttempts: 1, priority: -1 };
const CRONTAB = '* * * * * enqueueDueJobs ?max=1&priority=-1';

const runJobPayloadSchema = z.object({ name: z.string() });

function getQueueOptions(databaseUrl: string, logger: Logger): SharedOptions {
  // The queue reports every finished entry as 'info', which runJob does in more detail.
  const queueLogger = new QueueLogger(() => (level: string, message) => {
    logger[level === 'error' || level === 'warning' ? 'warn' : 'debug'](message);
  });
  return { connectionString: databaseUrl, logger: queueLogger };
}

function createTaskList(dependencies: JobDependencies, jobs: Job[]): TaskList {
  const prerequisiteNames = new Set(jobs.flatMap(({ prerequisites = [] }) => prerequisites));

  return {
    async enqueueDueJobs(_payload, { addJobs }) {
      const dueJobs = await findDueJobs(dependencies, jobs);
      await addJobs(
        dueJobs.map(({ job }) => ({
          identifier: 'runJob',
          payload: { name: job.name },
          jobKey: job.name,
          priority: jobs.indexOf(job),
          maxAttempts: 1,
        })),
      );
    },

    async runJob(payload, { abortSignal, addJob, withPgClient }) {
      const { name } = runJobPayloadSchema.parse(payload);
      const job = jobs.find((candidate) => candidate.name === name);
      if (!job) {
        throw new RangeError(`name (${name}) is not a job of this worker`);
      }
      await withPgClient((client) =>
        runWithJobLock(client, job.lockName ?? name, async (lockSignal) => {
          // Another worker may have finished the job since this entry was added.
          const [dueJob] = await findDueJobs(dependencies, [job]);
          if (!dueJob) {
            return;
          }
          await runJob(dependencies, dueJob, AbortSignal.any([abortSignal, lockSignal]));
          if (prerequisiteNames.has(name) && !dueJob.state?.lastSuccessAt) {
            await addJob('enqueueDueJobs', {}, ENQUEUE_OPTIONS);
          }
        }),
      );
    },
  };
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
  await runner.addJob('enqueueDueJobs', {}, ENQUEUE_OPTIONS);
  return runner;
}
