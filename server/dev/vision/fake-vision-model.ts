import type { StockHistory } from '../../src/analyses/market-check.js';
import { findStockHistory } from '../../src/analyses/stock-lookup.js';
import type { CoreDependencies } from '../../src/dependencies.js';
import { ProviderError } from '../../src/providers/provider-error.js';
import type { ChartReading, VisionModel } from '../../src/providers/vision-model.js';
import { SAMPLE_TEXTS } from './sample-texts.js';

export const VISION_FAULTS = ['none', 'not_a_chart', 'timeout'] as const;
type VisionFault = (typeof VISION_FAULTS)[number];

const DEFAULT_PRICE = 2.5;
const LEVEL_RATIOS = [0.78, 0.93, 1.12];
const MONTH_BAR_COUNT = 21;

type ChartPrices = Pick<ChartReading, 'axisLow' | 'axisHigh' | 'lastPrice' | 'levels'>;

/** Includes the month's extremes, so that the market check has levels to confirm. */
function buildSamplePrices(stockHistory: StockHistory | null): ChartPrices {
  const lastPrice = stockHistory?.quote.price ?? DEFAULT_PRICE;
  const levels = LEVEL_RATIOS.map((ratio) => Number((ratio * lastPrice).toPrecision(3)));
  const monthBars = stockHistory?.bars.slice(-MONTH_BAR_COUNT) ?? [];
  if (monthBars.length > 0) {
    levels.unshift(
      Math.min(...monthBars.map(({ low }) => low)),
      Math.max(...monthBars.map(({ high }) => high)),
    );
  }
  return { axisLow: Math.min(...levels), axisHigh: Math.max(...levels), lastPrice, levels };
}

/** Ignores the image. `getFault` is read on every call, so a switch applies at once. */
export function createFakeVisionModel(
  dependencies: CoreDependencies,
  getFault: () => VisionFault,
): VisionModel {
  return {
    isSample: true,
    readChart: async ({ ticker, language }) => {
      switch (getFault()) {
        case 'not_a_chart':
          return null;
        case 'timeout':
          throw new ProviderError('timeout', 'The vision fault switch is set to timeout');
        case 'none':
          return {
            trend: 'uptrend',
            confidence: 72,
            ...buildSamplePrices(await findStockHistory(dependencies, ticker)),
            ...SAMPLE_TEXTS[language],
          };
      }
    },
  };
}
