import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Quote } from '../api/types';
import { classifyQuoteAge, findLatestQuote } from '../domain/quoteAge';
import { formatDate, formatTimestamp } from '../format/date';
import { useLanguage } from '../stores/settingsStore';
import { AppText } from './AppText';
import { useCurrentTime } from './useCurrentTime';

/** States how old the newest of `quotes` is, and whether it is sample data. */
export function DataAge({ quotes, className }: { quotes: Quote[]; className?: string }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useCurrentTime();
  const quote = findLatestQuote(quotes);
  if (!quote) {
    return null;
  }

  const age = classifyQuoteAge(quote, now);
  const ageText = {
    delayed: t('quote.delayed'),
    outdated: t('quote.asOf', { time: formatTimestamp(new Date(quote.quotedAt), language) }),
    close: t('quote.close', { date: formatDate(quote.sessionDate, language) }),
  }[age];

  return (
    <AppText
      variant="caption"
      color={age === 'outdated' ? 'warning' : 'textTertiary'}
      className={className}
    >
      {quote.isSample ? `${t('common.sample')} · ${ageText}` : ageText}
    </AppText>
  );
}
