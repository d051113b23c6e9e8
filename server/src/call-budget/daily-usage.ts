import { eq, lt, sql } from 'drizzle-orm';

import type { Database } from '../database/client.js';
import type { CoreDependencies } from '../dependencies.js';
import { formatUtcDate } from '../time.js';
import { callUsage } from './tables.js';

/** Call counts by budget name. An unused budget is absent. */
export type DailyUsage = Partial<Record<string, number>>;

/** One budget on the UTC day of `time`. */
interface UsageKey {
  budget: string;
  time: Date;
}

export async function loadDailyUsage(
  database: Pick<Database, 'select'>,
  time: Date,
): Promise<DailyUsage> {
  const rows = await database
    .select()
    .from(callUsage)
    .where(eq(callUsage.date, formatUtcDate(time)));
  return Object.fromEntries(rows.map(({ budget, callCount }) => [budget, callCount]));
}

/** Adds `callCount`, which may be negative, without checking any limit. */
export async function addCalls(
  database: Pick<Database, 'insert'>,
  { budget, time }: UsageKey,
  callCount: number,
): Promise<void> {
  await database
    .insert(callUsage)
    .values({ date: formatUtcDate(time), budget, callCount })
    .onConflictDoUpdate({
      target: [callUsage.date, callUsage.budget],
      set: { callCount: sql`${callUsage.callCount} + ${callCount}` },
    });
}

/** Adds `callCount` if that many calls are available. The check is atomic across processes. */
export function tryAddCalls(
  database: Database,
  key: UsageKey,
  callCount: number,
  getAvailableCalls: (usage: DailyUsage) => number,
): Promise<boolean> {
  return database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('call_usage'))`);
    if (callCount > getAvailableCalls(await loadDailyUsage(transaction, key.time))) {
      return false;
    }
    await addCalls(transaction, key, callCount);
    return true;
  });
}

/** Consumes calls from a budget that has a fixed limit for each UTC day. */
export function tryConsumeDailyBudget(
  { database, clock }: Pick<CoreDependencies, 'database' | 'clock'>,
  { name, dailyLimit }: { name: string; dailyLimit: number },
  callCount: number,
): Promise<boolean> {
  const key = { budget: name, time: clock.now() };
  return tryAddCalls(database, key, callCount, (usage) => dailyLimit - (usage[name] ?? 0));
}

export async function deleteUsageBefore(database: Database, time: Date): Promise<void> {
  await database.delete(callUsage).where(lt(callUsage.date, formatUtcDate(time)));
}
