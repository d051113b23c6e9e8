import type { Quote, RiskFlagCode } from '../api/types';

/**
 * The flags that put a warning mark on a row. The others describe so many low-priced stocks that
 * the mark would be on most rows, so they appear only on Stock Detail.
 */
const MARKED_FLAG_CODES: RiskFlagCode[] = [
  'recentReverseSplit',
  'unverifiedPriceGap',
  'spikeWithoutNews',
  'mentionSpike',
  'subPennyPrice',
  'noRecentTrades',
];

export function hasRiskMark({ riskFlags }: Quote): boolean {
  return riskFlags.some((code) => MARKED_FLAG_CODES.includes(code));
}
