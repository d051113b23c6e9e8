import { beforeEach } from 'vitest';

import { createJobDependencies } from '../src/jobs/job-dependencies.js';
import { findDueJobs, runJob } from '../src/jobs/scheduler/job-runner.js';
import type { Job } from '../src/jobs/scheduler/job.js';
import { createLogger } from '../src/logger.js';
import { setUpEodhdServer } from './eodhd/set-up-provider.js';
import { findQuoteRow, loadCloses } from './market-ingestion.js';
import { setUpTestDependencies } from './test-dependencies.js';

/** Runs `jobs` on a fake clock against the fake EODHD server, without the queue. */
export async function setUpJobHarness(jobs: Job[]) {
  const { database, databaseUrl, clock } = await setUpTestDependencies();
  const { server, config, transport } = await setUpEodhdServer(clock);
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const dependencies = createJobDependencies({ database, clock, logger }, config, transport);
  beforeEach(() => {
    logLines.length = 0;
  });

  /** Sets the clock, then runs jobs by priority until none is due. */
  async function runJobsAt(time: string | Date, selectedJobs = jobs) {
    clock.setTime(time);
    for (;;) {
      const [dueJob] = await findDueJobs(dependencies, selectedJobs);
      if (!dueJob) {
        return;
      }
      await runJob(dependencies, dueJob, new AbortController().signal);
    }
  }

  return {
    dependencies,
    databaseUrl,
    server,
    logLines,
    runJobsAt,
    loadQuote: (symbol: string) => findQuoteRow(dependencies, symbol),
    loadCloses: (symbol: string) => loadCloses(dependencies, symbol),
  };
}
