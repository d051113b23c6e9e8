import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Quote } from '../../api/types';
import { AppText } from '../../components/AppText';
import {
  describeQuoteRow,
  getQuoteRowFields,
  type QuoteRowFields,
} from '../../components/quoteRowFields';
import { QuoteSummary } from '../../components/QuoteSummary';
import { RangeTrack } from '../../components/RangeTrack';
import { getYearRange } from '../../domain/yearRange';
import { formatCompactUsd } from '../../format/number';
import { formatPrice } from '../../format/price';
import { getExchangeLabel } from '../../i18n/marketNames';
import { useLanguage } from '../../stores/settingsStore';
import { RemovableRow, type RowIdentity } from './RemovableRow';

/** All fields are primitives, so the memoised row skips an unchanged quote. */
interface WatchlistRowFields extends QuoteRowFields {
  marketCap: number | null;
  low: number | null;
  high: number | null;
  position: number | null;
}

const MISSING_YEAR_RANGE = { low: null, high: null, position: null };

export function getWatchlistRowFields(
  quote: Quote,
  latestSessionDate?: string,
): WatchlistRowFields {
  return {
    ...getQuoteRowFields(quote, getExchangeLabel(quote.exchange), latestSessionDate),
    ...(getYearRange(quote) ?? MISSING_YEAR_RANGE),
    marketCap: quote.marketCap,
  };
}

export const WatchlistQuoteRow = memo(function WatchlistQuoteRow({
  watchlistId,
  addedAt,
  ...fields
}: RowIdentity & WatchlistRowFields): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const marketCap = formatCompactUsd(fields.marketCap, language);
  const low = formatPrice(fields.low);
  const high = formatPrice(fields.high);
  const details = t('watchlists.rowDetails', { marketCap, low, high });

  return (
    <RemovableRow
      watchlistId={watchlistId}
      symbol={fields.symbol}
      addedAt={addedAt}
      label={`${describeQuoteRow(fields, t, language)}, ${details}`}
    >
      <QuoteSummary {...fields} />
      <View className="flex-row flex-wrap items-center gap-x-2">
        <AppText variant="monoCaption" color="textTertiary">
          {t('watchlists.marketCap', { amount: marketCap })}
        </AppText>
        <View className="ml-auto flex-row items-center gap-1.5">
          <AppText variant="monoCaption" color="textTertiary">
            {t('watchlists.yearRange')} {low}
          </AppText>
          <RangeTrack position={fields.position} className="w-14" />
          <AppText variant="monoCaption" color="textTertiary" className="min-w-10 text-right">
            {high}
          </AppText>
        </View>
      </View>
    </RemovableRow>
  );
});
