import type { CandleRange } from '../../../api/stockQueries';

export const CANDLE_RANGES: CandleRange[] = ['1d', '5d', '1mo', '3mo', '6mo', '1y', '5y'];

export function isIntradayRange(range: CandleRange): boolean {
  return range === '1d' || range === '5d';
}
