import { registerIndicator, type IndicatorCreate, type IndicatorFigure } from 'klinecharts';

import type { Indicator } from '../../src/domain/chartLayout';
import type { ChartContent } from '../messages';
import {
  calculateMacd,
  calculateRsi,
  calculateVwap,
  RSI_PERIOD,
  type IndicatorPoint,
} from './calculations';

/** MACD is a difference between prices, so it needs more decimals than they do. */
const MACD_EXTRA_DECIMAL_COUNT = 2;

// The axis spans at least these values, so that it shows the oversold and overbought levels.
registerIndicator({ name: 'RSI', calc: calculateRsi, precision: 1, minValue: 15, maxValue: 85 });
registerIndicator({ name: 'MACD', calc: calculateMacd });
registerIndicator({ name: 'VWAP', calc: calculateVwap, series: 'price' });

/** `key` names a field of the indicator's points. */
function createLine(key: string, title: string, color: string): IndicatorFigure {
  return { key, title: `${title} `, type: 'line', styles: () => ({ color }) };
}

export function createIndicatorDefinitions(
  { colors, labels }: ChartContent,
  priceDecimalCount: number,
): Record<Indicator, IndicatorCreate> {
  return {
    ma: {
      name: 'MA',
      calcParams: [20, 50],
      figures: [
        createLine('ma1', 'MA20', colors.highlight),
        createLine('ma2', 'MA50', colors.warning),
      ],
    },
    ema: {
      name: 'EMA',
      calcParams: [9],
      figures: [createLine('ema1', 'EMA9', colors.textPrimary)],
    },
    bollinger: {
      name: 'BOLL',
      figures: [
        createLine('mid', 'BB20', colors.textTertiary),
        createLine('up', '+2σ', colors.textTertiary),
        createLine('dn', '-2σ', colors.textTertiary),
      ],
    },
    vwap: { name: 'VWAP', figures: [createLine('vwap', 'VWAP', colors.textSecondary)] },
    volume: {
      name: 'VOL',
      calcParams: [],
      // The crosshair's legend already has the volume.
      createTooltipDataSource: () => ({ name: '', calcParamsText: '', features: [], legends: [] }),
    },
    rsi: { name: 'RSI', figures: [createLine('rsi', `RSI${RSI_PERIOD}`, colors.highlight)] },
    macd: {
      name: 'MACD',
      precision: priceDecimalCount + MACD_EXTRA_DECIMAL_COUNT,
      figures: [
        {
          key: 'histogram',
          type: 'bar',
          baseValue: 0,
          styles: ({ data, defaultStyles }) => {
            const { histogram = 0 } = (data.current ?? {}) as IndicatorPoint;
            return { color: defaultStyles?.bars[0]?.[histogram < 0 ? 'downColor' : 'upColor'] };
          },
        },
        createLine('macd', 'MACD', colors.highlight),
        createLine('signal', labels.signal, colors.warning),
      ],
    },
  };
}
