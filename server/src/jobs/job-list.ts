import { backfillJob } from './backfill-job.js';
import { createEndOfDayJob } from './end-of-day-job.js';
import { createListingsJob } from './listings-job.js';
import { retentionJob, signalStatisticsJob } from './maintenance-jobs.js';
import { NEWS_JOBS } from './news-jobs.js';
import { requestedQuotesJob, usListedQuotesJob, usOtcQuotesJob } from './quote-jobs.js';
import { createHolidaysJob, createProfilesJob, fxRatesJob } from './reference-data-jobs.js';
import type { Job } from './scheduler/job.js';
import { splitsJob } from './splits-job.js';

/** Returns every job except Reddit's, which are optional, in order of priority. */
export function createJobs(markets: string[]): Job[] {
  return [
    splitsJob,
    usListedQuotesJob,
    usOtcQuotesJob,
    requestedQuotesJob,
    fxRatesJob,
    ...markets.flatMap((market) => [
      createHolidaysJob(market),
      createListingsJob(market),
      createEndOfDayJob(market),
      createProfilesJob(market),
    ]),
    backfillJob,
    ...NEWS_JOBS,
    signalStatisticsJob,
    retentionJob,
  ];
}
