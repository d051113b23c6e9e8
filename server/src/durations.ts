import { Duration, type DurationLike } from 'luxon';

/** A day counts as 24 hours, whatever the process's time zone. */
export function subtractDuration(time: Date, duration: DurationLike): Date {
  return new Date(time.getTime() - Duration.fromDurationLike(duration).toMillis());
}
