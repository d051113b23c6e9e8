import { createIndicatorLookup, type Indicators } from '../indicators/indicator-series.js';
import { hasFlatCloses } from '../indicators/rsi.js';
import { computeChangePct } from '../indicators/statistics.js';
import { computeAverageVolume, computeRelativeVolume } from '../indicators/volume.js';
import type { DailyBar } from '../providers/market-data-provider.js';
import type { QuoteRow } from '../quotes/tables.js';
import { getYearStartDate } from './split-records.js';
import type { LiveQuote } from './stored-stocks.js';
import { findUnverifiedGap } from './unverified-gaps.js';

const NO_INDICATORS: Indicators = { rsi14: null, sma50: null, macd: null, macdSignal: null };

interface PriceInputs {
  /** Split-repaired, and ending with `currentBar`. */
  bars: DailyBar[];
  currentBar: DailyBar;
  /** The source of `currentBar`; null when that is a daily bar. */
  liveQuote: LiveQuote | null;
  isStale: boolean;
}

type DayRange = Pick<QuoteRow, 'open' | 'dayHigh' | 'dayLow' | 'dayRangePct'>;

type YearRange = Pick<QuoteRow, 'high52' | 'low52' | 'pctBelowHigh52' | 'isNewHigh' | 'isNewLow'>;

type PriceMetrics = DayRange &
  YearRange &
  Indicators &
  Pick<QuoteRow, 'price' | 'previousClose' | 'changePct' | 'gapPct' | 'hasUnverifiedGap'> &
  Pick<QuoteRow, 'volume' | 'avgVolume20' | 'relativeVolume'>;

/** A price that the live quote lacks is null, although `currentBar` has a substitute for it. */
function computeDayRange({ currentBar, liveQuote }: PriceInputs): DayRange {
  const open = liveQuote?.open === null ? null : currentBar.open;
  const dayHigh = liveQuote?.high === null ? null : currentBar.high;
  const dayLow = liveQuote?.low === null ? null : currentBar.low;
  const isKnown = open !== null && dayHigh !== null && dayLow !== null;
  return { open, dayHigh, dayLow, dayRangePct: isKnown ? ((dayHigh - dayLow) / open) * 100 : null };
}

function computeYearRange({ bars, currentBar }: PriceInputs, isFlat: boolean): YearRange {
  const startDate = getYearStartDate(currentBar.date);
  const yearBars = bars.slice(
    bars.findIndex(({ date }) => date >= startDate),
    -1,
  );
  if (yearBars.length === 0) {
    return { high52: null, low52: null, pctBelowHigh52: null, isNewHigh: false, isNewLow: false };
  }
  const high52 = yearBars.reduce((maximum, { high }) => Math.max(maximum, high), -Infinity);
  const low52 = yearBars.reduce((minimum, { low }) => Math.min(minimum, low), Infinity);
  return {
    high52,
    low52,
    pctBelowHigh52: Math.max(0, -computeChangePct(high52, currentBar.close)),
    isNewHigh: !isFlat && currentBar.close >= high52,
    isNewLow: !isFlat && currentBar.close <= low52,
  };
}

/** Returns the fields of a quote that follow from its bars, in the listing currency. */
export function computePriceMetrics(inputs: PriceInputs): PriceMetrics {
  const { bars, currentBar, isStale } = inputs;
  const index = bars.length - 1;
  const closes = bars.map(({ close }) => close);
  const previousClose = closes.at(-2) ?? null;
  const dayRange = computeDayRange(inputs);
  const hasUnverifiedGap = findUnverifiedGap(bars, index) !== null;
  const computeSessionChange = (price: number | null): number | null =>
    price === null || previousClose === null || isStale || hasUnverifiedGap
      ? null
      : computeChangePct(previousClose, price);
  return {
    price: currentBar.close,
    previousClose,
    changePct: computeSessionChange(currentBar.close),
    gapPct: computeSessionChange(dayRange.open),
    hasUnverifiedGap,
    volume: currentBar.volume,
    avgVolume20: computeAverageVolume(bars, index),
    relativeVolume: isStale ? null : computeRelativeVolume(bars, index),
    ...dayRange,
    ...computeYearRange(inputs, hasFlatCloses(closes, index)),
    ...(hasUnverifiedGap ? NO_INDICATORS : createIndicatorLookup(closes)(index)),
  };
}
