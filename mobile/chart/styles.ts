import type { CandleStyle, DeepPartial, Styles } from 'klinecharts';

import { formatCompactNumber } from '../src/format/number';
import { formatPrice } from '../src/format/price';
import { getDirectionColor } from '../src/theme/tokens';
import type { ChartContent } from './messages';

const FONT = { family: 'ui-monospace, Menlo, monospace', size: 10 };
const LEGEND_TEXT = { ...FONT, marginLeft: 0, marginTop: 2, marginRight: 8, marginBottom: 2 };
const PRICE_FIELDS = ['open', 'high', 'low', 'close'] as const;

function addOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

function createCandleStyle(content: ChartContent): DeepPartial<CandleStyle> {
  const { colors, labels, language, layout } = content;
  const { priceUp, priceDown, textTertiary, highlight } = colors;
  const changeColor = colors[getDirectionColor(content.changePct)];

  return {
    type: layout.chartType === 'candles' ? 'candle_solid' : 'area',
    bar: {
      upColor: priceUp,
      upBorderColor: priceUp,
      upWickColor: priceUp,
      downColor: priceDown,
      downBorderColor: priceDown,
      downWickColor: priceDown,
      noChangeColor: textTertiary,
      noChangeBorderColor: textTertiary,
      noChangeWickColor: textTertiary,
    },
    area: {
      lineColor: highlight,
      lineSize: 1.5,
      backgroundColor: [
        { offset: 0, color: addOpacity(highlight, 0) },
        { offset: 1, color: addOpacity(highlight, layout.chartType === 'area' ? 0.35 : 0) },
      ],
      point: { show: false, animation: false },
    },
    priceMark: {
      high: { show: false },
      low: { show: false },
      last: {
        upColor: changeColor,
        downColor: changeColor,
        noChangeColor: changeColor,
        line: { size: 0.5 },
        text: { ...FONT, weight: 'bold', color: colors.background, borderRadius: 4 },
      },
    },
    tooltip: {
      showRule: 'follow_cross',
      offsetLeft: 0,
      offsetTop: 2,
      title: { show: false },
      legend: {
        ...LEGEND_TEXT,
        color: colors.textPrimary,
        template: ({ current: bar }) => [
          ...PRICE_FIELDS.map((field) => ({
            title: `${labels[field]} `,
            value: formatPrice(bar?.[field] ?? null),
          })),
          { title: `${labels.volume} `, value: formatCompactNumber(bar?.volume ?? null, language) },
        ],
      },
    },
  };
}

export function createStyles(content: ChartContent): DeepPartial<Styles> {
  const { colors } = content;
  const axis = {
    axisLine: { show: false },
    tickLine: { show: false },
    tickText: { ...FONT, color: colors.textTertiary },
  };
  const crosshair = {
    line: { color: colors.textTertiary },
    text: { ...FONT, color: colors.background, backgroundColor: colors.textPrimary, borderSize: 0 },
  };

  return {
    candle: createCandleStyle(content),
    grid: { horizontal: { style: 'solid', color: colors.border }, vertical: { show: false } },
    xAxis: axis,
    yAxis: axis,
    // klinecharts cannot capture an image of a chart whose separators have a size of 0.
    separator: { color: colors.background },
    crosshair: { horizontal: crosshair, vertical: crosshair },
    indicator: {
      bars: [
        {
          upColor: addOpacity(colors.priceUp, 0.5),
          downColor: addOpacity(colors.priceDown, 0.5),
          noChangeColor: addOpacity(colors.textTertiary, 0.5),
        },
      ],
      tooltip: {
        offsetLeft: 0,
        offsetTop: 2,
        title: { show: false },
        legend: { ...LEGEND_TEXT, defaultValue: formatPrice(null) },
      },
    },
    overlay: {
      line: { color: colors.highlight, size: 1.5 },
      polygon: {
        style: 'stroke_fill',
        color: addOpacity(colors.highlight, 0.12),
        borderColor: colors.highlight,
      },
      circle: {
        style: 'stroke_fill',
        color: colors.background,
        borderColor: colors.highlight,
        borderSize: 2,
      },
      text: {
        ...FONT,
        color: colors.highlight,
        backgroundColor: 'transparent',
        paddingTop: 0,
        paddingBottom: 2,
      },
    },
  };
}
