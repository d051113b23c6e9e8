import type { AxisTick, FormatDateParams } from 'klinecharts';

import type { Language } from '../src/domain/language';
import { formatZonedClockTime, formatDate } from '../src/format/date';
import { formatPrice, getPriceDecimalCount } from '../src/format/price';
import { getSessionDate } from './bars';
import { clampBetween } from './drawing/geometry';

const MIN_TICK_SPACING = 22;
const MAX_TICK_COUNT = 12;
const LABEL_HEIGHT = 14;
const CHARACTER_WIDTH = 7;

interface ValueRange {
  from: number;
  to: number;
}

export function getAxisY(value: number, { from, to }: ValueRange, height: number): number {
  return Math.round((height * (to - value)) / (to - from));
}

/** Returns the smallest of 1, 2 or 5 times a power of ten that is at least `minStep`. */
function roundUpStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
}

function hasExactLabel(price: number): boolean {
  return price > 0 && Number(price.toFixed(getPriceDecimalCount(price))) === price;
}

/**
 * Labels the axis in the app's price format. It omits a tick whose label would be rounded (and so
 * repeat its neighbour's), clipped by the pane, or covered by the label of `lastPrice`.
 */
export function createPriceTicks(range: ValueRange, height: number, lastPrice: number): AxisTick[] {
  const { from, to } = range;
  const step = roundUpStep((to - from) / Math.min(height / MIN_TICK_SPACING, MAX_TICK_COUNT));
  // The label stays at the pane's edge while `lastPrice` is out of view.
  const lastPriceY = clampBetween(getAxisY(lastPrice, range, height), 0, height);
  const ticks: AxisTick[] = [];

  for (let multiple = Math.ceil(from / step); multiple * step <= to; multiple++) {
    const price = Number((multiple * step).toPrecision(12));
    const y = getAxisY(price, range, height);
    const isInsidePane = y >= LABEL_HEIGHT / 2 && y <= height - LABEL_HEIGHT / 2;
    if (hasExactLabel(price) && isInsidePane && Math.abs(y - lastPriceY) >= LABEL_HEIGHT) {
      ticks.push({ coord: y, value: price, text: formatPrice(price) });
    }
  }
  return ticks;
}

/** Omits the invented times after the last bar, and moves a label inwards from a clipping edge. */
export function adjustTimeTicks(
  ticks: AxisTick[],
  width: number,
  lastTimestamp: number,
): AxisTick[] {
  return ticks
    .filter(({ value }) => Number(value) <= lastTimestamp)
    .map((tick) => {
      const margin = (tick.text.length * CHARACTER_WIDTH) / 2;
      return { ...tick, coord: clampBetween(tick.coord, margin, width - margin) };
    });
}

/** Formats the parts of a time that klinecharts asks for in `template`, such as `MM-DD HH:mm`. */
export function formatAxisTime(
  { timestamp, template }: Pick<FormatDateParams, 'timestamp' | 'template'>,
  language: Language,
): string {
  const time = new Date(timestamp);
  if (template === 'YYYY') {
    return String(time.getUTCFullYear());
  }
  const dateText = template.includes('MM') ? formatDate(getSessionDate(timestamp), language) : '';
  const clockText = template.includes('HH') ? formatZonedClockTime(time, 'UTC') : '';
  return `${dateText} ${clockText}`.trim();
}
