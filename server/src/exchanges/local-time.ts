import { DateTime, IANAZone } from 'luxon';

import { createMemoCache } from '../cache/memo-cache.js';
import { HOUR_MS, MINUTE_MS } from '../time.js';

const MAX_CACHED_CONVERSION_COUNT = 20_000;

/** A wall-clock reading: `YYYY-MM-DD` and `HH:MM`. Both compare correctly as strings. */
interface LocalTime {
  date: string;
  time: string;
}

// A time zone lookup goes through Intl, which is too slow to repeat for every row of a response.
const getConversion = createMemoCache<number>(MAX_CACHED_CONVERSION_COUNT);

/** Relies on every zone in the market table changing its offset on a whole UTC hour. */
export function convertToLocalTime(instant: Date, timeZone: string): LocalTime {
  const epochMs = instant.getTime();
  const offsetMinutes = getConversion(`${timeZone} ${Math.floor(epochMs / HOUR_MS)}`, () =>
    IANAZone.create(timeZone).offset(epochMs),
  );
  const isoText = new Date(epochMs + offsetMinutes * MINUTE_MS).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

export function convertToInstant({ date, time }: LocalTime, timeZone: string): Date {
  const epochMs = getConversion(`${timeZone} ${date}T${time}`, () =>
    DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).toMillis(),
  );
  return new Date(epochMs);
}
