import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Quote } from '../../api/types';
import { AppText } from '../../components/AppText';
import { DataAge } from '../../components/DataAge';
import { getOldQuoteDate } from '../../domain/quoteAge';
import { formatDate } from '../../format/date';
import { formatChangePct } from '../../format/number';
import { formatCurrencyPrice } from '../../format/price';
import { useLanguage } from '../../stores/settingsStore';
import { getDirectionColor } from '../../theme/tokens';
import { YearRangeRow } from './YearRangeRow';

/** The price with its change, age and 52-week range, and the reason for a missing change. */
export function QuoteHeader({ quote }: { quote: Quote }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const lastTradeDate = getOldQuoteDate(quote, undefined);

  return (
    <View>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <AppText variant="monoHero">{formatCurrencyPrice(quote.price, quote.currency)}</AppText>
        <AppText variant="mono" color={getDirectionColor(quote.changePct)} className="grow">
          {formatChangePct(quote.changePct)}
        </AppText>
        <DataAge quotes={[quote]} />
      </View>
      <YearRangeRow quote={quote} />
      {lastTradeDate !== null && (
        <AppText variant="caption" color="warning">
          {t('stock.lastTrade', { date: formatDate(lastTradeDate, language) })}
        </AppText>
      )}
      {quote.hasUnverifiedGap && (
        <AppText variant="caption" color="warning">
          {t('stock.unverifiedGap')}
        </AppText>
      )}
    </View>
  );
}
