import type { Language } from '../domain/language';

const LOCALE_BY_LANGUAGE: Record<Language, string> = {
  en: 'en-GB',
  'zh-Hans': 'zh-CN',
  'zh-Hant': 'zh-TW',
  ja: 'ja-JP',
};

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns the `YYYY-MM-DD` date of `time` in the device's time zone. */
export function getLocalDate(time: Date): string {
  const month = padToTwoDigits(time.getMonth() + 1);
  return `${time.getFullYear()}-${month}-${padToTwoDigits(time.getDate())}`;
}

/**
 * Formats a `YYYY-MM-DD` date as the same day in every device time zone. The year appears only
 * when it differs from the year of `now`.
 */
export function formatDate(date: string, language: Language, now = new Date()): string {
  const utcMidnight = new Date(`${date}T00:00:00Z`);
  return utcMidnight.toLocaleDateString(LOCALE_BY_LANGUAGE[language], {
    timeZone: 'UTC',
    day: 'numeric',
    month: 'short',
    year: utcMidnight.getUTCFullYear() === now.getFullYear() ? undefined : 'numeric',
  });
}

/** Formats `time` as `HH:MM` in the device's time zone, whatever its 12-hour setting. */
export function formatClockTime(time: Date): string {
  return `${padToTwoDigits(time.getHours())}:${padToTwoDigits(time.getMinutes())}`;
}

/** Formats `time` as `HH:MM` in the IANA zone `timeZone`. */
export function formatZonedClockTime(time: Date, timeZone: string): string {
  return time.toLocaleTimeString('en-GB', {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
}

/** Formats `time` as `HH:MM`, preceded by its date unless that is the date of `now`. */
export function formatTimestamp(time: Date, language: Language, now = new Date()): string {
  const date = getLocalDate(time);
  const clockTime = formatClockTime(time);
  return date === getLocalDate(now) ? clockTime : `${formatDate(date, language, now)} ${clockTime}`;
}
