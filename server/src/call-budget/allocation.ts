import type { DailyUsage } from './daily-usage.js';

/** In priority order: a purpose cannot spend the unused reserve of a purpose before it. */
const PURPOSES = ['usSession', 'scheduled', 'requestedQuotes', 'apiLookups', 'backfill'] as const;

export type CallPurpose = (typeof PURPOSES)[number];

const RESERVED_CALLS: Record<CallPurpose, number> = {
  usSession: 53_000,
  scheduled: 18_000,
  requestedQuotes: 2_000,
  apiLookups: 4_000,
  backfill: 0,
};

/** The purposes that app traffic drives. */
const DAILY_CAPS: Partial<Record<CallPurpose, number>> = {
  requestedQuotes: 6_000,
  apiLookups: 12_000,
};

const HOURS_PER_DAY = 24;
const WEEKEND_DAYS = [0, 6];
/** The last US quote sweep ends before this hour in summer and in winter. */
const US_SESSION_END_UTC_HOUR = 22;

function getReservedCalls(purpose: CallPurpose, now: Date): number {
  const isUsSessionPending =
    !WEEKEND_DAYS.includes(now.getUTCDay()) && now.getUTCHours() < US_SESSION_END_UTC_HOUR;
  return purpose === 'usSession' && !isUsSessionPending ? 0 : RESERVED_CALLS[purpose];
}

/** A cap accrues by the hour, so that a burst early in the UTC day leaves calls for US hours. */
function getAccruedCap(purpose: CallPurpose, now: Date): number {
  const dailyCap = DAILY_CAPS[purpose] ?? Infinity;
  return Math.floor((dailyCap * (now.getUTCHours() + 1)) / HOURS_PER_DAY);
}

/** Returns how many more weighted calls `purpose` may make at `now`, given the day's `usage`. */
export function calculateAvailableCalls(
  purpose: CallPurpose,
  usage: DailyUsage,
  dailyLimit: number,
  now: Date,
): number {
  const getUsedCalls = (name: CallPurpose): number => usage[name] ?? 0;
  const usedCalls = PURPOSES.reduce((sum, other) => sum + getUsedCalls(other), 0);
  const reservedCalls = PURPOSES.slice(0, PURPOSES.indexOf(purpose)).reduce(
    (sum, other) => sum + Math.max(0, getReservedCalls(other, now) - getUsedCalls(other)),
    0,
  );
  const callsUnderCap = getAccruedCap(purpose, now) - getUsedCalls(purpose);
  return Math.max(0, Math.min(dailyLimit - usedCalls - reservedCalls, callsUnderCap));
}
