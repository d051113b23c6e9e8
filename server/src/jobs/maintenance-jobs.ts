import { deleteUsageBefore } from '../call-budget/daily-usage.js';
import { deleteExpiredNewsAndMentions } from '../news/retention.js';
import { recomputeSignalStatistics } from '../signal-statistics/recompute.js';
import { DAY_MS, MINUTE_MS } from '../time.js';
import type { Job } from './scheduler/job.js';
import { scheduleAtInterval, scheduleDaily } from './scheduler/schedules.js';

const CALL_USAGE_RETENTION_MS = 90 * DAY_MS;

export const retentionJob: Job = {
  name: 'retention',
  schedule: scheduleAtInterval(15 * MINUTE_MS),
  isRetried: false,
  async run(dependencies) {
    const { database, clock } = dependencies;
    await deleteExpiredNewsAndMentions(dependencies);
    await deleteUsageBefore(database, new Date(clock.now().getTime() - CALL_USAGE_RETENTION_MS));
  },
};

export const signalStatisticsJob: Job = {
  name: 'signal-statistics',
  // Between the final US end-of-day load and the open.
  schedule: scheduleDaily('US', '07:30'),
  run: recomputeSignalStatistics,
};
