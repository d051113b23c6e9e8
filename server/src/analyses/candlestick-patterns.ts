import * as candlestick from 'candlestick';

import type { DailyBar } from '../providers/market-data-provider.js';
import type { CandlestickPattern } from './schemas.js';

const RECENT_BAR_COUNT = 5;
const PRIOR_MOVE_BAR_COUNT = 5;

interface PatternRule {
  name: CandlestickPattern['name'];
  barCount: number;
  /** Returns the indexes at which the shape starts. */
  findShape: (bars: candlestick.OHLC[]) => number[];
  /** A reversal pattern needs a move to reverse: one shape is a hammer or a hanging man. */
  priorMove?: 'up' | 'down';
}

/** A bar is named by the first rule that matches, so longer patterns come first. */
const PATTERN_RULES: PatternRule[] = [
  { name: 'morningStar', barCount: 3, findShape: candlestick.morningStar, priorMove: 'down' },
  { name: 'eveningStar', barCount: 3, findShape: candlestick.eveningStar, priorMove: 'up' },
  { name: 'threeWhiteSoldiers', barCount: 3, findShape: candlestick.threeWhiteSoldiers },
  { name: 'threeBlackCrows', barCount: 3, findShape: candlestick.threeBlackCrows },
  {
    name: 'bullishEngulfing',
    barCount: 2,
    findShape: candlestick.bullishEngulfing,
    priorMove: 'down',
  },
  {
    name: 'bearishEngulfing',
    barCount: 2,
    findShape: candlestick.bearishEngulfing,
    priorMove: 'up',
  },
  { name: 'piercingLine', barCount: 2, findShape: candlestick.piercingLine, priorMove: 'down' },
  { name: 'darkCloudCover', barCount: 2, findShape: candlestick.darkCloudCover, priorMove: 'up' },
  { name: 'hammer', barCount: 1, findShape: candlestick.hammer, priorMove: 'down' },
  { name: 'hangingMan', barCount: 1, findShape: candlestick.hammer, priorMove: 'up' },
  { name: 'invertedHammer', barCount: 1, findShape: candlestick.invertedHammer, priorMove: 'down' },
  { name: 'shootingStar', barCount: 1, findShape: candlestick.invertedHammer, priorMove: 'up' },
  { name: 'bullishMarubozu', barCount: 1, findShape: candlestick.bullishMarubozu },
  { name: 'bearishMarubozu', barCount: 1, findShape: candlestick.bearishMarubozu },
  { name: 'doji', barCount: 1, findShape: candlestick.doji },
];

function getLatestMove(bars: DailyBar[]): PatternRule['priorMove'] {
  const firstBar = bars.at(-PRIOR_MOVE_BAR_COUNT);
  const lastBar = bars.at(-1);
  if (!firstBar || !lastBar || firstBar.close === lastBar.close) {
    return undefined;
  }
  return lastBar.close > firstBar.close ? 'up' : 'down';
}

function endsWithPattern(bars: DailyBar[], rule: PatternRule): boolean {
  const patternBars = bars.slice(-rule.barCount);
  return (
    patternBars.every(({ volume }) => volume > 0) &&
    rule.findShape(patternBars).length > 0 &&
    (!rule.priorMove || rule.priorMove === getLatestMove(bars.slice(0, -rule.barCount)))
  );
}

/** Returns at most one pattern for each of the last 5 bars, newest first. */
export function findRecentCandlestickPatterns(bars: DailyBar[]): CandlestickPattern[] {
  return bars
    .slice(-RECENT_BAR_COUNT)
    .reverse()
    .flatMap(({ date }) => {
      const barsUntilDate = bars.filter((bar) => bar.date <= date);
      const rule = PATTERN_RULES.find((candidate) => endsWithPattern(barsUntilDate, candidate));
      return rule ? [{ name: rule.name, date }] : [];
    });
}
