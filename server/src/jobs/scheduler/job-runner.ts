import { unwrapQueryError } from '../../database/errors.js';
import type { CoreDependencies } from '../../dependencies.js';
import { loadTradingCalendar } from '../../exchanges/holiday-queries.js';
import { loadJobStates, storeJobState } from './job-states.js';
import type { Job, JobDependencies } from './job.js';
import { getRetryDelayMs } from './retry-policy.js';
import type { JobState } from './tables.js';

interface DueJob {
  job: Job;
  /** Undefined until the job has run once. */
  state: JobState | undefined;
}

function isDue(scheduledAt: Date | null, state: JobState | undefined, now: Date): boolean {
  if (scheduledAt === null) {
    return false;
  }
  if (!state) {
    return true;
  }
  return state.retryAt === null ? state.lastRunAt < scheduledAt : state.retryAt <= now;
}

/** Keeps the order of `jobs`. */
export async function findDueJobs(
  { database, clock }: CoreDependencies,
  jobs: Job[],
): Promise<DueJob[]> {
  const states = await loadJobStates(database);
  const calendar = await loadTradingCalendar(database);
  const now = clock.now();
  return jobs
    .filter(({ prerequisites = [] }) =>
      prerequisites.every((name) => states.get(name)?.lastSuccessAt),
    )
    .map((job) => ({ job, state: states.get(job.name) }))
    .filter(({ job, state }) => isDue(job.schedule(now, calendar), state, now));
}

/** Records the outcome, and resolves to whether the job succeeded. */
export async function runJob(
  dependencies: JobDependencies,
  { job, state }: DueJob,
  signal: AbortSignal,
): Promise<boolean> {
  const { database, clock } = dependencies;
  const { name, isRetried = true } = job;
  const logger = dependencies.logger.child({ job: name });
  const lastRunAt = clock.now();
  const lastSuccessAt = state?.lastSuccessAt ?? null;

  try {
    await job.run({ ...dependencies, logger }, { lastSuccessAt, signal });
  } catch (error) {
    if (signal.aborted) {
      logger.info('Job interrupted');
      return false;
    }
    const failureCount = (state?.failureCount ?? 0) + 1;
    const retryDelayMs = isRetried ? getRetryDelayMs(error, failureCount) : null;
    const retryAt = retryDelayMs === null ? null : new Date(clock.now().getTime() + retryDelayMs);
    const lastError = String(unwrapQueryError(error));
    logger.error({ err: error, failureCount, retryAt }, 'Job failed');
    await storeJobState(database, {
      name,
      lastRunAt,
      lastSuccessAt,
      failureCount,
      lastError,
      retryAt,
    });
    return false;
  }

  logger.info({ durationMs: clock.now().getTime() - lastRunAt.getTime() }, 'Job succeeded');
  await storeJobState(database, {
    name,
    lastRunAt,
    lastSuccessAt: lastRunAt,
    failureCount: 0,
    lastError: null,
    retryAt: null,
  });
  return true;
}
