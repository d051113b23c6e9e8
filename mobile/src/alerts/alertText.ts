import type { TFunction } from 'i18next';

import type { Quote } from '../api/types';
import { isPriceAlertType, type Alert } from '../domain/alert';
import type { Language } from '../domain/language';
import { formatTimestamp } from '../format/date';
import { formatChangePct, formatCompactNumber } from '../format/number';
import { formatCurrencyPrice } from '../format/price';
import type { AlertNotification } from '../services/notifier';

export function describeAlertCondition({ type, threshold, currency }: Alert, t: TFunction): string {
  return isPriceAlertType(type)
    ? t(`alerts.conditions.${type}`, { price: formatCurrencyPrice(threshold, currency) })
    : t(`alerts.types.${type}`);
}

export function describeAlertStatus(alert: Alert, t: TFunction, language: Language): string {
  const { enabled, lastCheckedAt, lastFiredAt } = alert;
  if (!enabled) {
    return t('alerts.status.paused');
  }
  if (lastCheckedAt === null) {
    return t('alerts.status.unchecked');
  }
  const parts = [
    t('alerts.status.checked', { time: formatTimestamp(new Date(lastCheckedAt), language) }),
    lastFiredAt !== null &&
      t('alerts.status.fired', { time: formatTimestamp(new Date(lastFiredAt), language) }),
  ];
  return parts.filter(Boolean).join(' · ');
}

export function createAlertNotification(
  alert: Alert,
  quote: Quote,
  t: TFunction,
  language: Language,
): AlertNotification {
  const parts = [
    quote.isSample && t('common.sample'),
    `${formatCurrencyPrice(quote.price, quote.currency)} (${formatChangePct(quote.changePct)})`,
    t('quote.volume', { volume: formatCompactNumber(quote.volume, language) }),
    t('quote.asOf', { time: formatTimestamp(new Date(quote.quotedAt), language) }),
  ];
  return {
    symbol: quote.symbol,
    title: `${quote.ticker} · ${describeAlertCondition(alert, t)}`,
    body: parts.filter(Boolean).join(' · '),
  };
}
