import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { ChartContent } from '../../../../chart/messages';
import { useExchanges } from '../../../api/marketQueries';
import {
  useCandles,
  useQuoteDerivedRefresh,
  type CandleRange,
  type CandleSeries,
} from '../../../api/stockQueries';
import type { Quote } from '../../../api/types';
import type { Resource } from '../../../api/useResource';
import type { ChartLayout } from '../../../domain/chartLayout';
import { chartLayoutStore } from '../../../stores/chartLayoutStore';
import { useLanguage } from '../../../stores/settingsStore';
import { useTheme } from '../../../theme/ThemeProvider';
import { useChartPage, type ChartPage } from './useChartPage';
import { useDrawings, type Drawings } from './useDrawings';

export interface Chart {
  range: CandleRange;
  setRange: (range: CandleRange) => void;
  layout: ChartLayout;
  candles: Resource<CandleSeries>;
  drawings: Drawings;
  page: ChartPage;
}

/** The state behind one `ChartPanel`. */
export function useChart(quote: Quote, initialRange: CandleRange): Chart {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  const layout = useStore(chartLayoutStore, (state) => state.layout);
  const timeZone = useExchanges().data?.items.find(({ code }) => code === quote.exchange)?.timeZone;
  const [range, setRange] = useState(initialRange);
  const candles = useCandles(quote.symbol, range);
  const drawings = useDrawings(quote);
  useQuoteDerivedRefresh(quote);

  const series = candles.data;
  const { changePct } = quote;
  const content = useMemo<ChartContent | undefined>(() => {
    if (!series || series.items.length === 0) {
      return undefined;
    }
    const labels = t('chart.legend', { returnObjects: true });
    return { series, range, timeZone, changePct, layout, colors, language, labels };
  }, [series, range, timeZone, changePct, layout, colors, language, t]);
  const page = useChartPage({
    content,
    editorState: drawings.editorState,
    onEdit: drawings.applyEdit,
  });

  return { range, setRange, layout, candles, drawings, page };
}
