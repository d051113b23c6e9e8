import { z } from 'zod';

export const FREE_ANALYSES_PER_DAY = 3;

export const usageCounterSchema = z.object({
  /** The local date that `used` belongs to. */
  date: z.iso.date(),
  used: z.int().nonnegative(),
});

type UsageCounter = z.infer<typeof usageCounterSchema>;

function getUsedCount({ date, used }: UsageCounter, localDate: string): number {
  return date === localDate ? used : 0;
}

export function getRemainingFreeCount(usage: UsageCounter, localDate: string): number {
  return Math.max(0, FREE_ANALYSES_PER_DAY - getUsedCount(usage, localDate));
}

export function incrementUsage(usage: UsageCounter, localDate: string): UsageCounter {
  return { date: localDate, used: getUsedCount(usage, localDate) + 1 };
}
