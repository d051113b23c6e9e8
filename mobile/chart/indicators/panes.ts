import type { AxisCreateTicksCallback, Chart } from 'klinecharts';

import {
  getChartHeight,
  PANE_HEIGHTS,
  PANE_INDICATORS,
  PRICE_INDICATORS,
  type ChartLayout,
} from '../../src/domain/chartLayout';
import { OVERBOUGHT_RSI, OVERSOLD_RSI } from '../../src/domain/signal';
import { getPriceDecimalCount } from '../../src/format/price';
import { createPriceTicks, getAxisY } from '../axes';
import type { ChartContent } from '../messages';
import { createIndicatorDefinitions } from './definitions';

export const PRICE_PANE_ID = 'candle_pane';

const LEGEND_ROW_HEIGHT = 18;
const PRICE_PANE_PADDING = 14;
const MAX_PANE_SCALE = 1.25;

/** The labelled values of each pane's axis, and the space around its plot in pixels. */
const PANE_AXES = {
  volume: { levels: [], gap: { top: 4, bottom: 0 } },
  rsi: { levels: [OVERSOLD_RSI, OVERBOUGHT_RSI], gap: { top: LEGEND_ROW_HEIGHT, bottom: 0 } },
  macd: { levels: [0], gap: { top: LEGEND_ROW_HEIGHT + 8, bottom: 8 } },
};

function createLevelTicks(levels: number[]): AxisCreateTicksCallback {
  return ({ range, bounding }) =>
    levels.map((value) => ({
      coord: getAxisY(value, range, bounding.height),
      value,
      text: String(value),
    }));
}

/** Replaces the chart's indicators, and sets up the axis of each pane. */
export function renderPanes(chart: Chart, content: ChartContent, lastPrice: number): void {
  const definitions = createIndicatorDefinitions(content, getPriceDecimalCount(lastPrice));
  const indicators = content.layout.indicators.filter(
    (indicator) => indicator !== 'vwap' || content.series.interval !== '1d',
  );
  chart.removeIndicator();

  const priceIndicators = PRICE_INDICATORS.filter((indicator) => indicators.includes(indicator));
  for (const indicator of priceIndicators) {
    chart.createIndicator({ ...definitions[indicator], paneId: PRICE_PANE_ID }, true);
  }
  chart.overrideYAxis({
    paneId: PRICE_PANE_ID,
    gap: {
      top: PRICE_PANE_PADDING + priceIndicators.length * LEGEND_ROW_HEIGHT,
      bottom: PRICE_PANE_PADDING,
    },
    createTicks: ({ range, bounding }) => createPriceTicks(range, bounding.height, lastPrice),
  });

  for (const paneId of PANE_INDICATORS.filter((indicator) => indicators.includes(indicator))) {
    const { levels, gap } = PANE_AXES[paneId];
    chart.createIndicator({ ...definitions[paneId], paneId });
    chart.overrideYAxis({ paneId, gap, createTicks: createLevelTicks(levels) });
  }
}

/** Shares `chartHeight` among the panes. The price pane takes what the others leave. */
export function resizePanes(chart: Chart, layout: ChartLayout, chartHeight: number): void {
  const scale = Math.min(chartHeight / getChartHeight(layout), MAX_PANE_SCALE);
  for (const id of PANE_INDICATORS) {
    chart.setPaneOptions({ id, height: Math.round(PANE_HEIGHTS[id] * scale) });
  }
}
