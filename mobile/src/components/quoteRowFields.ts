import type { TFunction } from 'i18next';

import type { Quote } from '../api/types';
import type { Language } from '../domain/language';
import { getOldQuoteDate } from '../domain/quoteAge';
import { hasRiskMark } from '../domain/riskMark';
import { formatDate } from '../format/date';
import { formatChangePct, formatCompactNumber } from '../format/number';
import { formatCurrencyPrice } from '../format/price';

/** What a row displays. All fields are primitives, so a memoised row skips an unchanged quote. */
export interface QuoteRowFields extends Pick<
  Quote,
  'symbol' | 'ticker' | 'name' | 'price' | 'currency' | 'changePct' | 'volume' | 'isStale'
> {
  badge: string;
  hasRiskMark: boolean;
  oldDate: string | null;
  isNew?: boolean;
}

export function getQuoteRowFields(
  quote: Quote,
  badge: string,
  latestSessionDate?: string,
): QuoteRowFields {
  const { symbol, ticker, name, price, currency, changePct, volume, isStale } = quote;
  const oldDate = getOldQuoteDate(quote, latestSessionDate);
  return {
    symbol,
    ticker,
    name,
    price,
    currency,
    changePct,
    volume,
    isStale,
    badge,
    oldDate,
    hasRiskMark: hasRiskMark(quote),
  };
}

/** Returns the row as one sentence for screen readers. */
export function describeQuoteRow(fields: QuoteRowFields, t: TFunction, language: Language): string {
  const parts = [
    fields.ticker,
    fields.name,
    formatCurrencyPrice(fields.price, fields.currency),
    fields.changePct !== null && formatChangePct(fields.changePct),
    t('quote.volume', { volume: formatCompactNumber(fields.volume, language) }),
    fields.badge,
    fields.oldDate !== null && t('quote.asOf', { time: formatDate(fields.oldDate, language) }),
    fields.hasRiskMark && t('quote.riskMark'),
    fields.isNew && t('quote.new'),
  ];
  return parts.filter(Boolean).join(', ');
}
