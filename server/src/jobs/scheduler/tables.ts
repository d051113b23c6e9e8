import { integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/** The outcome of each job's latest run. A run that is interrupted leaves its row unchanged. */
export const jobStates = pgTable('job_states', {
  name: text().primaryKey(),
  /** The start time of the latest run. */
  lastRunAt: timestamp({ withTimezone: true }).notNull(),
  /** The start time of the latest successful run. */
  lastSuccessAt: timestamp({ withTimezone: true }),
  /** Consecutive failures. */
  failureCount: integer().notNull(),
  lastError: text(),
  /** Replaces the job's schedule until the next run. */
  retryAt: timestamp({ withTimezone: true }),
});

export type JobState = typeof jobStates.$inferSelect;
