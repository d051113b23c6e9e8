import type { KLineData } from 'klinecharts';

import type { ChartContent } from './messages';

/**
 * Each `timestamp` is the exchange's wall-clock time read as UTC, so the device's time zone never
 * shifts a date. A daily bar is at noon, which puts a drawing made on it inside that session.
 */
export function convertToBars({
  series,
  timeZone,
}: Pick<ChartContent, 'series' | 'timeZone'>): KLineData[] {
  // The Swedish format is `YYYY-MM-DD HH:MM`.
  const wallClockFormat = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  return [...series.warmupItems, ...series.items].map(({ time, ...values }) => {
    const wallClockTime =
      series.interval === '1d' ? `${time} 12:00` : wallClockFormat.format(new Date(time));
    return { ...values, timestamp: Date.parse(`${wallClockTime.replace(' ', 'T')}Z`) };
  });
}

/** Returns the `YYYY-MM-DD` date of a bar's `timestamp`. */
export function getSessionDate(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(0, 'YYYY-MM-DD'.length);
}
