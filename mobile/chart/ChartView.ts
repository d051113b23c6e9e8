import { init, type Chart, type Coordinate, type Period } from 'klinecharts';

import { formatCompactNumber } from '../src/format/number';
import { getPriceDecimalCount } from '../src/format/price';
import { formatAxisTime, adjustTimeTicks } from './axes';
import { convertToBars } from './bars';
import { PRICE_PANE_ID, renderPanes, resizePanes } from './indicators/panes';
import type { ChartContent } from './messages';
import { createStyles } from './styles';

const PERIODS: Record<ChartContent['series']['interval'], Period> = {
  '5m': { type: 'minute', span: 5 },
  '1h': { type: 'hour', span: 1 },
  '1d': { type: 'day', span: 1 },
};

/** In pixels per bar. The minimum fits five years of daily bars on a narrow phone. */
const BAR_SPACE_LIMIT = { min: 0.1, max: 50 };
const MAX_INITIAL_BAR_SPACE = 20;
const RIGHT_MARGIN = 6;

/** Shows the candles and indicators of a `ChartContent`. */
export class ChartView {
  readonly chart: Chart;
  private content: ChartContent | undefined;
  private fittedViewportKey = '';

  constructor(container: HTMLElement) {
    const chart = init(container, {
      timezone: 'UTC',
      // The default abbreviates 0.0004 as 0.0{3}4.
      decimalFold: { format: String },
      hotkey: { enabled: false },
      layout: {
        barSpaceLimit: BAR_SPACE_LIMIT,
        pane: { dragEnabled: false },
        yAxis: { scrollZoomEnabled: false },
      },
    });
    if (!chart) {
      throw new Error(`klinecharts did not initialise in container (${container.tagName})`);
    }
    this.chart = chart;
    window.addEventListener('resize', () => this.fitToWindow());
  }

  setContent(content: ChartContent): void {
    const { chart } = this;
    const { series, language, colors } = content;
    const bars = convertToBars(content);
    const lastBar = bars.at(-1);
    if (!lastBar) {
      return;
    }
    const previousLastBarX = this.getLastBarX();
    this.content = content;

    document.documentElement.lang = language;
    document.body.style.backgroundColor = colors.background;
    chart.setStyles(createStyles(content));
    chart.setFormatter({
      formatDate: (params) => formatAxisTime(params, language),
      formatBigNumber: (value) => formatCompactNumber(Number(value), language),
    });
    chart.setDataLoader({ getBars: ({ callback }) => callback(bars) });
    chart.setSymbol({ ticker: '', pricePrecision: getPriceDecimalCount(lastBar.close) });
    chart.setPeriod(PERIODS[series.interval]);
    chart.overrideXAxis({
      createTicks: ({ defaultTicks, bounding }) =>
        adjustTimeTicks(defaultTicks, bounding.width, lastBar.timestamp),
    });
    renderPanes(chart, content, lastBar.close);
    chart.scrollByDistance(previousLastBarX - this.getLastBarX());
    this.fitToWindow();
  }

  /** Returns a PNG data URI of the chart as the user sees it. */
  captureImage(): string {
    return this.chart.getConvertPictureUrl(true, 'png', this.content?.colors.background);
  }

  private getLastBarX(): number {
    const dataIndex = this.chart.getDataList().length - 1;
    return (this.chart.convertToPixel({ dataIndex }) as Coordinate).x;
  }

  /**
   * Sizes the panes. After a change of range or width, it also zooms to the bars of the range,
   * which leaves the warm-up bars off the left edge. Otherwise the user's pan and zoom stay.
   */
  private fitToWindow(): void {
    const { chart, content } = this;
    if (!content) {
      return;
    }
    resizePanes(chart, content.layout, window.innerHeight);
    chart.resize();

    const viewportKey = [content.range, content.series.interval, window.innerWidth].join();
    if (viewportKey === this.fittedViewportKey) {
      return;
    }
    this.fittedViewportKey = viewportKey;
    // The width of the plot is known once klinecharts has measured the new axis labels.
    requestAnimationFrame(() => {
      const plotWidth = chart.getSize(PRICE_PANE_ID, 'main')?.width ?? 0;
      const barSpace = (plotWidth - RIGHT_MARGIN) / content.series.items.length;
      chart.setBarSpace(Math.min(barSpace, MAX_INITIAL_BAR_SPACE));
      chart.setOffsetRightDistance(RIGHT_MARGIN);
    });
  }
}
