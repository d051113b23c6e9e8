import sharp from 'sharp';

import { encodeBars } from '../../src/ingestion/bar-encoding.js';
import { listings, priceHistories } from '../../src/ingestion/tables.js';
import { SECTION_KEYS, type ChartReading } from '../../src/providers/vision-model.js';
import { buildQuoteRow, insertQuotes } from '../quote-builders.js';

export function buildChartReading(overrides = {}): ChartReading {
  return {
    trend: 'uptrend',
    confidence: 70,
    axisLow: 1,
    axisHigh: 3,
    lastPrice: 2,
    levels: [],
    patterns: [],
    sections: Object.fromEntries(SECTION_KEYS.map((key) => [key, `Text of ${key}.`])),
    ...overrides,
  };
}

/** Returns a sharp pipeline for a single-colour image. */
export function createBlankImage(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: '#2bd39b' } });
}

/** Returns one bar for each item, on consecutive days from 2026-01-01. */
export function buildBarSeries(barOverrides) {
  return barOverrides.map(({ close = 2, ...overrides }, index) => ({
    date: new Date(Date.UTC(2026, 0, 1 + index)).toISOString().slice(0, 10),
    open: close,
    high: close,
    low: close,
    close,
    volume: 1000,
    ...overrides,
  }));
}

/** Returns bars that close at 2, with a swing low at 1.5 and a doji as the last bar. */
export function buildBarsWithSwingLow() {
  const flatBars = Array(10).fill({ close: 2 });
  return buildBarSeries([...flatBars, { low: 1.5 }, ...flatBars, { high: 2.1, low: 1.9 }]);
}

export async function insertStockWithBars({ database }, { bars, ...quote }) {
  await database.insert(listings).values({ ...buildQuoteRow(quote), market: 'US' });
  await database
    .insert(priceHistories)
    .values({ symbol: quote.symbol, bars: encodeBars(bars), isBackfilled: true });
  await insertQuotes({ database }, [quote]);
}
