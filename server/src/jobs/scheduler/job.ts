import type { CallPurpose } from '../../call-budget/allocation.js';
import type { CoreDependencies } from '../../dependencies.js';
import type { MarketFeed } from '../../providers/market-feed.js';
import type { Schedule } from './schedules.js';

export interface JobDependencies extends CoreDependencies {
  /** Returns a provider whose calls are charged to the budget of `purpose`. */
  getProvider: (purpose: CallPurpose) => MarketFeed;
  getAvailableCalls: (purpose: CallPurpose) => Promise<number>;
}

export interface JobRun {
  /** Null until the job has succeeded once. A job catches up from this time. */
  lastSuccessAt: Date | null;
  /** A long job checks this between batches, and throws when it is aborted. */
  signal: AbortSignal;
}

export interface Job {
  name: string;
  schedule: Schedule;
  /** The names of the jobs that must have succeeded once before this one runs. */
  prerequisites?: string[];
  /** Jobs with the same lock never run at the same time. Defaults to `name`. */
  lockName?: string;
  /** False when a failed run should wait for the next scheduled time. Defaults to true. */
  isRetried?: boolean;
  run: (dependencies: JobDependencies, jobRun: JobRun) => Promise<void>;
}
