import { sql } from 'drizzle-orm';
import type { AddJobFunction, JobHelpers, TaskList } from 'graphile-worker';
import { z } from 'zod';

import { runWithJobLock } from './job-lock.js';
import { findDueJobs, runJob } from './job-runner.js';
import type { Job, JobDependencies } from './job.js';

// Every queue entry gets one attempt: job_states decides about retries, and the next minute's
// enqueueDueJobs replaces an entry that was lost.
export const CRONTAB = '* * * * * enqueueDueJobs ?max=1&priority=-1';

const runJobPayloadSchema = z.object({ name: z.string() });

/** Runs `enqueueDueJobs` without waiting for the next minute. */
export async function triggerEnqueue(addJob: AddJobFunction): Promise<void> {
  await addJob('enqueueDueJobs', {}, { maxAttempts: 1, priority: -1 });
}

async function enqueueDueJobs(
  dependencies: JobDependencies,
  jobs: Job[],
  { addJobs }: JobHelpers,
): Promise<void> {
  await dependencies.database.transaction(async (transaction) => {
    // Concurrent calls of addJobs with the same keys can deadlock.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('enqueue_due_jobs'))`);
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
  });
}

async function runQueuedJob(
  dependencies: JobDependencies,
  jobs: Job[],
  name: string,
  { abortSignal, addJob, withPgClient }: JobHelpers,
): Promise<void> {
  const job = jobs.find((candidate) => candidate.name === name);
  if (!job) {
    throw new RangeError(`name (${name}) is not a job of this worker`);
  }
  const isPrerequisite = jobs.some(({ prerequisites }) => prerequisites?.includes(name));

  await withPgClient((client) =>
    runWithJobLock(client, job.lockName ?? name, async (lockSignal) => {
      // Another worker may have finished the job since this entry was added.
      const [dueJob] = await findDueJobs(dependencies, [job]);
      if (!dueJob) {
        return;
      }
      const signal = AbortSignal.any([abortSignal, lockSignal]);
      const hasSucceeded = await runJob(dependencies, dueJob, signal);
      if (isPrerequisite && hasSucceeded && !dueJob.state?.lastSuccessAt) {
        await triggerEnqueue(addJob);
      }
    }),
  );
}

export function createTaskList(dependencies: JobDependencies, jobs: Job[]): TaskList {
  return {
    enqueueDueJobs: (_payload, helpers) => enqueueDueJobs(dependencies, jobs, helpers),
    runJob: (payload, helpers) =>
      runQueuedJob(dependencies, jobs, runJobPayloadSchema.parse(payload).name, helpers),
  };
}
