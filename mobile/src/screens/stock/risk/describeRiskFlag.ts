import type { TFunction } from 'i18next';

import type { RiskReport } from '../../../api/stockQueries';
import type { Language } from '../../../domain/language';
import { formatDate } from '../../../format/date';
import { formatCompactUsd, formatDecimal, formatMultiple } from '../../../format/number';
import { formatCurrencyPrice } from '../../../format/price';
import { getExchangeLabel } from '../../../i18n/marketNames';

type RiskFlag = RiskReport['flags'][number];

interface FormatOptions {
  language: Language;
  currency: string;
}

/** Returns the values of the placeholders in the flag's title and detail. */
function formatEvidence(
  flag: RiskFlag,
  { language, currency }: FormatOptions,
): Record<string, string | number> {
  switch (flag.code) {
    case 'lowLiquidity':
      return { tradedValue: formatCompactUsd(flag.medianDollarVolume, language) };
    case 'recentReverseSplit':
      return {
        count: flag.splitCount,
        oldShares: Number((flag.oldShares / flag.newShares).toFixed(2)),
        date: formatDate(flag.date, language),
      };
    case 'belowMinimumBid':
      return { sessionCount: flag.sessionCount };
    case 'subPennyPrice':
      return { price: formatCurrencyPrice(flag.priceUsd, 'USD') };
    case 'limitedDisclosure':
      return { exchange: getExchangeLabel(flag.exchange) };
    case 'deepDrawdown':
      // Rounding would show a fall of 99.6% as a total loss.
      return {
        drawdownPct: Math.floor(flag.drawdownPct),
        high: formatCurrencyPrice(flag.high52, currency),
      };
    case 'unverifiedPriceGap':
      return {
        date: formatDate(flag.date, language),
        previousClose: formatCurrencyPrice(flag.previousClose, currency),
        open: formatCurrencyPrice(flag.open, currency),
      };
    case 'noRecentTrades':
      return flag.lastTradeDate === null
        ? { context: 'undated' }
        : { date: formatDate(flag.lastTradeDate, language) };
    case 'spikeWithoutNews':
      return {
        changePct: formatDecimal(flag.changePct, 0),
        multiple: formatMultiple(flag.relativeVolume),
      };
    case 'mentionSpike':
      return { mentions: flag.mentions, previousMentions: flag.previousMentions };
  }
}

export function describeRiskFlag(
  flag: RiskFlag,
  t: TFunction,
  options: FormatOptions,
): { title: string; detail: string } {
  const evidence = formatEvidence(flag, options);
  return {
    title: t(`risk.flags.${flag.code}.title`, evidence),
    detail: t(`risk.flags.${flag.code}.detail`, evidence),
  };
}
