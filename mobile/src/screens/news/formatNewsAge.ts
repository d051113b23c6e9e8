import type { TFunction } from 'i18next';

import type { Language } from '../../domain/language';
import { formatDate, getLocalDate } from '../../format/date';

/** Gives the age during the first 24 hours, and the date after that. */
export function formatNewsAge(
  publishedAt: Date,
  now: Date,
  t: TFunction,
  language: Language,
): string {
  const minutes = Math.floor((now.getTime() - publishedAt.getTime()) / 60_000);
  const hours = Math.floor(minutes / 60);
  if (hours >= 24) {
    return formatDate(getLocalDate(publishedAt), language, now);
  }
  if (hours >= 1) {
    return t('news.age.hours', { hours });
  }
  return minutes >= 1 ? t('news.age.minutes', { minutes }) : t('news.age.now');
}
