import { describe, expect, it, vi } from 'vitest';

import { setUpJobHarness } from '../../../test/job-harness.js';
import { ProviderError } from '../../providers/provider-error.js';
import { findDueJobs, runJob } from './job-runner.js';
import { loadJobStates, markFailedJobsDue } from './job-states.js';
import { scheduleDaily } from './schedules.js';

const { dependencies, runJobsAt } = await setUpJobHarness([]);

/** Due at 11:00 UTC in July. */
function buildJob(overrides = {}) {
  return { name: 'daily', schedule: scheduleDaily('US', '07:00'), run: vi.fn(), ...overrides };
}

function buildFailingJob(kind, overrides = {}) {
  return buildJob({
    run: vi.fn().mockRejectedValue(new ProviderError(kind, 'Failed')),
    ...overrides,
  });
}

async function countRuns(job, times) {
  for (const time of times) {
    await runJobsAt(`2026-07-${time}Z`, [job]);
  }
  return job.run.mock.calls.length;
}

describe('job runner', () => {
  it('runs a job once for each scheduled time', async () => {
    expect(await countRuns(buildJob(), ['08T11:00', '08T11:01', '09T10:59', '09T11:00'])).toBe(2);
  });

  it('runs a job once after several missed times', async () => {
    expect(await countRuns(buildJob(), ['01T11:00', '09T15:00', '09T15:01'])).toBe(2);
  });

  it('passes the time of the last success, not of a later failure', async () => {
    const run = vi.fn().mockResolvedValueOnce(undefined).mockRejectedValueOnce(new Error('Failed'));

    await countRuns(buildJob({ run }), ['07T11:00', '08T11:00', '09T11:00']);

    expect(run.mock.lastCall[1].lastSuccessAt).toEqual(new Date('2026-07-07T11:00Z'));
  });

  it('retries a transient failure after its backoff', async () => {
    const times = ['09T11:00', '09T11:01', '09T11:04', '09T11:05'];

    expect(await countRuns(buildFailingJob('unavailable'), times)).toBe(3);
  });

  it('does not retry a job that opts out', async () => {
    const job = buildFailingJob('unavailable', { isRetried: false });

    expect(await countRuns(job, ['09T11:00', '09T15:00'])).toBe(1);
  });

  it('retries a permanent failure after markFailedJobsDue', async () => {
    const job = buildFailingJob('forbidden');
    await countRuns(job, ['09T11:00']);

    await markFailedJobsDue(dependencies);

    expect(await countRuns(job, ['09T11:00'])).toBe(2);
  });

  it('records the error of a failed run', async () => {
    await countRuns(buildFailingJob('forbidden'), ['09T11:00']);

    expect((await loadJobStates(dependencies.database)).get('daily')).toMatchObject({
      failureCount: 1,
      lastError: 'ProviderError: Failed',
    });
  });

  it('does not run a job whose prerequisite has never succeeded', async () => {
    const dependentJob = buildJob({ name: 'dependent', prerequisites: ['daily'] });

    await runJobsAt('2026-07-09T11:00Z', [buildFailingJob('notFound'), dependentJob]);

    expect(dependentJob.run).not.toHaveBeenCalled();
  });

  it('leaves an interrupted job due', async () => {
    const job = buildJob({ run: async (_dependencies, { signal }) => signal.throwIfAborted() });

    await runJob(dependencies, { job, state: undefined }, AbortSignal.abort());

    expect(await findDueJobs(dependencies, [job])).toHaveLength(1);
  });
});
