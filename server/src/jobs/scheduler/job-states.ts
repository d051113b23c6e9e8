import { gt } from 'drizzle-orm';

import type { Database } from '../../database/client.js';
import type { CoreDependencies } from '../../dependencies.js';
import { jobStates, type JobState } from './tables.js';

export async function loadJobStates(database: Database): Promise<Map<string, JobState>> {
  const states = await database.select().from(jobStates);
  return new Map(states.map((state) => [state.name, state]));
}

export async function storeJobState(database: Database, state: JobState): Promise<void> {
  await database
    .insert(jobStates)
    .values(state)
    .onConflictDoUpdate({ target: jobStates.name, set: state });
}

export async function markFailedJobsDue({ database, clock }: CoreDependencies): Promise<void> {
  await database
    .update(jobStates)
    .set({ retryAt: clock.now() })
    .where(gt(jobStates.failureCount, 0));
}
