import type { ChartReading } from '../providers/vision-model.js';
import type { AnalysisResult } from './schemas.js';

/** A plot extends past its outermost axis labels, by up to this fraction of their span. */
const AXIS_MARGIN_RATIO = 0.05;
/** Two prices closer than this fraction of the axis span are one line on the chart. */
const SPAN_TOLERANCE_RATIO = 0.015;
/** Bounds the tolerance at the bottom of an axis that spans orders of magnitude. */
const PRICE_TOLERANCE_RATIO = 0.02;
const MAX_LEVEL_COUNT_PER_SIDE = 4;

export type PriceAxis = Pick<ChartReading, 'axisLow' | 'axisHigh'>;

export interface VerifiedLevels extends Pick<
  AnalysisResult,
  'levelStatus' | 'lastPrice' | 'supports' | 'resistances'
> {
  droppedLevels: number[];
}

/** Returns null unless the model transcribed two different labels. */
function getAxisRange({ axisLow, axisHigh }: PriceAxis): { low: number; span: number } | null {
  if (axisLow === null || axisHigh === null || axisLow === axisHigh) {
    return null;
  }
  return { low: Math.min(axisLow, axisHigh), span: Math.abs(axisHigh - axisLow) };
}

/** Returns true when `price` cannot be told apart from `level` at the scale of `axis`. */
export function isSameLevel(level: number, price: number, axis: PriceAxis): boolean {
  const span = getAxisRange(axis)?.span ?? 0;
  const tolerance = Math.min(SPAN_TOLERANCE_RATIO * span, PRICE_TOLERANCE_RATIO * level);
  return Math.abs(level - price) <= tolerance;
}

/** Keeps the first of each group, which the model ranked as the most significant. */
function removeDuplicateLevels(levels: number[], axis: PriceAxis): number[] {
  const distinctLevels: number[] = [];
  for (const level of levels) {
    if (!distinctLevels.some((distinctLevel) => isSameLevel(distinctLevel, level, axis))) {
      distinctLevels.push(level);
    }
  }
  return distinctLevels;
}

/** Keeps the levels that the image can show, and classifies them by its last price. */
export function verifyLevels(reading: ChartReading): VerifiedLevels {
  const axisRange = getAxisRange(reading);
  const lastPrice = reading.lastPrice !== null && reading.lastPrice > 0 ? reading.lastPrice : null;
  if (axisRange === null || lastPrice === null) {
    const levelStatus = axisRange === null ? 'axisUnreadable' : 'lastPriceUnreadable';
    return { levelStatus, lastPrice, supports: [], resistances: [], droppedLevels: reading.levels };
  }

  const { low, span } = axisRange;
  const margin = AXIS_MARGIN_RATIO * span;
  const isVisible = (level: number): boolean =>
    level > 0 && level >= low - margin && level <= low + span + margin;
  const levels = removeDuplicateLevels(reading.levels.filter(isVisible), reading);
  const supports = levels.filter((level) => level <= lastPrice);
  const resistances = levels.filter((level) => level > lastPrice);
  return {
    levelStatus: 'checked',
    lastPrice,
    supports: supports.slice(0, MAX_LEVEL_COUNT_PER_SIDE).sort((a, b) => b - a),
    resistances: resistances.slice(0, MAX_LEVEL_COUNT_PER_SIDE).sort((a, b) => a - b),
    droppedLevels: reading.levels.filter((level) => !isVisible(level)),
  };
}
