import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { setUpJobHarness } from '../../../test/job-harness.js';
import { createTaskList } from './queue-tasks.js';

const { dependencies } = await setUpJobHarness([]);
const { enqueueDueJobs } = createTaskList(dependencies, []);

async function hasBlockedConnection() {
  const { rowCount } = await dependencies.database.execute(
    sql`select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`,
  );
  return rowCount > 0;
}

describe('enqueueDueJobs', () => {
  it('adds no entries while another worker is adding its own, which could deadlock', async () => {
    const events = [];
    let secondRun;
    async function addJobsDuringSecondRun() {
      secondRun = enqueueDueJobs({}, { addJobs: () => events.push('second') });
      await vi.waitUntil(() => events.length > 0 || hasBlockedConnection(), { timeout: 30_000 });
      events.push('first');
    }

    await enqueueDueJobs({}, { addJobs: addJobsDuringSecondRun });
    await secondRun;

    expect(events).toEqual(['first', 'second']);
  });
});
