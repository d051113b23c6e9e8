import { Duration, type DurationLike } from 'luxon';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const WEEK_MS = 7 * DAY_MS;

/** A day counts as 24 hours, whatever the process's time zone. */
export function subtractDuration(time: Date, duration: DurationLike): Date {
  return new Date(time.getTime() - Duration.fromDurationLike(duration).toMillis());
}

/** Returns `YYYY-MM-DD`. */
export function formatUtcDate(time: Date): string {
  return time.toISOString().slice(0, 10);
}

/** Takes and returns `YYYY-MM-DD`. `dayCount` may be negative. */
export function addDays(date: string, dayCount: number): string {
  return formatUtcDate(new Date(Date.parse(date) + dayCount * DAY_MS));
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}
