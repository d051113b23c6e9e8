import { getMarketDate } from '../exchanges/trading-calendar.js';
import { getFirstSessionDate, type MarketContext } from '../ingestion/market-context.js';
import type { SplitRecord } from '../ingestion/split-records.js';
import type { DailyBar } from '../providers/market-data-provider.js';
import { flagLowLiquidity, flagNoRecentTrades } from './liquidity.js';
import {
  flagBelowMinimumBid,
  flagLimitedDisclosure,
  flagRecentReverseSplit,
} from './listing-flags.js';
import { findPriceSpike, flagMentionSpike, flagSpikeWithoutNews } from './media-flags.js';
import { flagDeepDrawdown, flagSubPennyPrice, flagUnverifiedPriceGap } from './price-flags.js';
import type { RiskAssessment } from './tables.js';

const RECENT_SESSION_COUNT = 5;

interface RiskInputs {
  symbol: string;
  exchange: string;
  /** Split-repaired, and ending with the bar of `sessionDate`. */
  bars: DailyBar[];
  splits: SplitRecord[];
  sessionDate: string;
  priceUsd: number | null;
  medianDollarVolume: number | null;
  high52: number | null;
  pctBelowHigh52: number | null;
}

/** Returns the first of the last five sessions, or null before the exchange's first load. */
function findWindowStartDate(
  { exchange, sessionDate }: RiskInputs,
  context: MarketContext,
): string | null {
  const latestSessionDate = context.latestSessionDates.get(exchange);
  if (latestSessionDate === undefined) {
    return null;
  }
  const endDate = sessionDate > latestSessionDate ? sessionDate : latestSessionDate;
  return getFirstSessionDate(context, endDate, RECENT_SESSION_COUNT);
}

/** Applies every risk rule to one stock. */
export function assessRisk(inputs: RiskInputs, context: MarketContext): RiskAssessment {
  const { symbol, exchange, bars, splits, medianDollarVolume } = inputs;
  const { market, now, calendar, mediaActivity } = context;
  const windowStartDate = findWindowStartDate(inputs, context);
  const priceSpike = windowStartDate === null ? null : findPriceSpike(bars, windowStartDate);
  const mentionWindows = mediaActivity.mentionWindows.get(symbol) ?? null;
  const flags = [
    flagLowLiquidity(medianDollarVolume),
    flagRecentReverseSplit(splits, getMarketDate(market, now)),
    flagBelowMinimumBid(exchange, bars, splits),
    flagSubPennyPrice(inputs.priceUsd),
    flagLimitedDisclosure(exchange),
    flagDeepDrawdown(inputs.pctBelowHigh52, inputs.high52),
    flagUnverifiedPriceGap(bars),
    flagNoRecentTrades(bars, windowStartDate),
    priceSpike &&
      flagSpikeWithoutNews(priceSpike, {
        windowStartTime: calendar.getCloseTime(market, priceSpike.baseDate),
        newsCoverageStart: mediaActivity.newsCoverageStart,
        latestArticleTime: mediaActivity.latestArticleTimes.get(symbol),
      }),
    mentionWindows && flagMentionSpike(mentionWindows),
  ].filter((flag) => flag !== null);
  return { symbol, medianDollarVolume, flags, hasPriceSpike: priceSpike !== null };
}
