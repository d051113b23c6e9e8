import pLimit from 'p-limit';

/** Enough to compute for one market while PostgreSQL writes the others. */
const CONCURRENT_TASK_COUNT = 3;

/** Waits for every task, so that none outlives the call, and then throws the first failure. */
export async function runConcurrently<Item>(
  items: Item[],
  runTask: (item: Item) => Promise<void>,
): Promise<void> {
  const limit = pLimit(CONCURRENT_TASK_COUNT);
  const tasks = items.map((item) => limit(runTask, item));
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}
