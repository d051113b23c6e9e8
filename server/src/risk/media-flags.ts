import { compareWithTolerance, computeChangePct } from '../indicators/statistics.js';
import { computeRelativeVolume, VOLUME_SURGE_RATIO } from '../indicators/volume.js';
import { findRecentUnverifiedGap } from '../ingestion/unverified-gaps.js';
import type { MentionWindows } from '../mentions/queries.js';
import type { DailyBar } from '../providers/market-data-provider.js';
import type { RiskFlag } from './schemas.js';

const MIN_SPIKE_CHANGE_PCT = 50;
const MIN_SPIKE_MENTION_COUNT = 10;
const MIN_SPIKE_MENTION_RATIO = 3;

interface PriceSpike {
  changePct: number;
  /** The highest of the window's sessions. */
  relativeVolume: number;
  /** The date of the close that `changePct` is measured from. */
  baseDate: string;
}

interface SpikeNews {
  /** The close of the spike's `baseDate`, so that overnight news counts. */
  windowStartTime: Date;
  /** Null when the news feed is not current. */
  newsCoverageStart: Date | null;
  latestArticleTime: Date | undefined;
}

/** Returns a rise of 50% or more on a volume surge in the bars from `windowStartDate` on. */
export function findPriceSpike(bars: DailyBar[], windowStartDate: string): PriceSpike | null {
  const startIndex = bars.findLastIndex(({ date }) => date < windowStartDate) + 1;
  const baseBar = bars[startIndex - 1];
  const windowBars = bars.slice(startIndex);
  const currentBar = windowBars.at(-1);
  if (baseBar === undefined || currentBar === undefined) {
    return null;
  }
  const changePct = computeChangePct(baseBar.close, currentBar.close);
  if (compareWithTolerance(changePct, MIN_SPIKE_CHANGE_PCT) < 0) {
    return null;
  }
  const relativeVolume = Math.max(
    ...windowBars.map((_, offset) => computeRelativeVolume(bars, startIndex + offset) ?? 0),
  );
  const isVerified = findRecentUnverifiedGap(bars, windowBars.length) === null;
  return isVerified && relativeVolume >= VOLUME_SURGE_RATIO
    ? { changePct, relativeVolume, baseDate: baseBar.date }
    : null;
}

export function flagSpikeWithoutNews(
  { changePct, relativeVolume }: PriceSpike,
  { windowStartTime, newsCoverageStart, latestArticleTime }: SpikeNews,
): RiskFlag | null {
  const isCovered = newsCoverageStart !== null && newsCoverageStart <= windowStartTime;
  const hasArticle = latestArticleTime !== undefined && latestArticleTime >= windowStartTime;
  return isCovered && !hasArticle ? { code: 'spikeWithoutNews', changePct, relativeVolume } : null;
}

export function flagMentionSpike({ mentions, previousMentions }: MentionWindows): RiskFlag | null {
  const isSpike =
    previousMentions !== null &&
    mentions >= MIN_SPIKE_MENTION_COUNT &&
    mentions >= MIN_SPIKE_MENTION_RATIO * previousMentions;
  return isSpike ? { code: 'mentionSpike', mentions, previousMentions } : null;
}
