import type { TFunction } from 'i18next';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DoneAnalysis } from '../../domain/analysis';
import { formatCurrencyPrice, formatPrice } from '../../format/price';
import { WarningCard } from './WarningCard';

/** Returns null when the comparison succeeded or the user gave no ticker. */
function describeFailedComparison(
  { ticker, lastPrice, marketCheck }: DoneAnalysis,
  t: TFunction,
): string | null {
  if (marketCheck === null) {
    return ticker === null ? null : t('analysis.market.unknownTicker', { ticker });
  }
  switch (marketCheck.status) {
    case 'matched':
      return null;
    case 'lastPriceUnreadable':
      return t('analysis.market.lastPriceUnreadable', { ticker: marketCheck.ticker });
    case 'priceMismatch':
      return t('analysis.market.priceMismatch', {
        ticker: marketCheck.ticker,
        imagePrice: formatPrice(lastPrice),
        quotePrice: formatCurrencyPrice(marketCheck.price, marketCheck.currency),
      });
  }
}

/** Says which checks could not be made, and why. */
export function VerificationWarnings({ analysis }: { analysis: DoneAnalysis }): ReactNode {
  const { t } = useTranslation();
  const comparisonMessage = describeFailedComparison(analysis, t);

  return (
    <>
      {analysis.levelStatus !== 'checked' && (
        <WarningCard
          icon={TriangleAlert}
          title={t('analysis.levels.unavailable')}
          message={t(`analysis.levels.${analysis.levelStatus}`)}
        />
      )}
      {comparisonMessage !== null && (
        <WarningCard
          icon={TriangleAlert}
          title={t('analysis.market.unconfirmed')}
          message={comparisonMessage}
        />
      )}
    </>
  );
}
