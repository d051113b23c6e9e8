// The chart page bundles this file, and only a namespace import of zod can be tree-shaken.
import * as z from 'zod';

export const CHART_TYPES = ['candles', 'line', 'area'] as const;
export const PRICE_INDICATORS = ['ma', 'ema', 'bollinger', 'vwap'] as const;
export const PANE_INDICATORS = ['volume', 'rsi', 'macd'] as const;
export const PRESET_LAYOUT_NAMES = ['price', 'priceAndVolume', 'trend', 'momentum'] as const;

export const INDICATORS = [...PRICE_INDICATORS, ...PANE_INDICATORS] as const;

export type Indicator = (typeof INDICATORS)[number];
type PresetLayoutName = (typeof PRESET_LAYOUT_NAMES)[number];

export const chartLayoutSchema = z.object({
  chartType: z.enum(CHART_TYPES),
  indicators: z.array(z.enum(INDICATORS)),
});

export type ChartLayout = z.infer<typeof chartLayoutSchema>;

export const PRESET_INDICATORS: Record<PresetLayoutName, Indicator[]> = {
  price: [],
  priceAndVolume: ['volume'],
  trend: ['ma', 'vwap', 'volume'],
  momentum: ['volume', 'rsi', 'macd'],
};

/** In points on Stock Detail. `price` includes the time axis. */
export const PANE_HEIGHTS = { price: 180, volume: 40, rsi: 84, macd: 84 };

export function getChartHeight({ indicators }: ChartLayout): number {
  return PANE_INDICATORS.filter((indicator) => indicators.includes(indicator)).reduce(
    (height, indicator) => height + PANE_HEIGHTS[indicator],
    PANE_HEIGHTS.price,
  );
}

export function toggleIndicator(layout: ChartLayout, toggledIndicator: Indicator): ChartLayout {
  const indicators = INDICATORS.filter((indicator) => {
    const isShown = layout.indicators.includes(indicator);
    return indicator === toggledIndicator ? !isShown : isShown;
  });
  return { ...layout, indicators };
}

function hasExactIndicators(layout: ChartLayout, indicators: Indicator[]): boolean {
  return (
    layout.indicators.length === indicators.length &&
    indicators.every((indicator) => layout.indicators.includes(indicator))
  );
}

/** A preset matches with any chart type. `savedLayout` outranks a preset that also matches. */
export function findLayoutName(
  layout: ChartLayout,
  savedLayout: ChartLayout | null,
): PresetLayoutName | 'saved' | undefined {
  if (
    savedLayout?.chartType === layout.chartType &&
    hasExactIndicators(layout, savedLayout.indicators)
  ) {
    return 'saved';
  }
  return PRESET_LAYOUT_NAMES.find((name) => hasExactIndicators(layout, PRESET_INDICATORS[name]));
}
