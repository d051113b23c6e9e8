import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { RetryNotice } from '../../../components/RetryNotice';
import { getChartHeight } from '../../../domain/chartLayout';
import { ChartToolbar } from './ChartToolbar';
import { DrawingToolbar } from './DrawingToolbar';
import { FallbackChart } from './FallbackChart';
import { InteractiveChart } from './InteractiveChart';
import { RangePicker } from './RangePicker';
import { isIntradayRange } from './ranges';
import type { Chart } from './useChart';

interface ChartPanelProps {
  symbol: string;
  chart: Chart;
  isFullScreen?: boolean;
}

/** The chart with its range picker and toolbar. */
export function ChartPanel({ symbol, chart, isFullScreen = false }: ChartPanelProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { range, layout, candles, drawings, page } = chart;
  const { isEditing } = drawings.editorState;
  const lacksIntradayBars = isIntradayRange(range) && candles.data?.interval === '1d';

  function openFullScreen(): void {
    navigation.navigate('FullScreenChart', { symbol, range });
  }

  return (
    <View className={isFullScreen ? 'flex-1' : ''}>
      <View style={isFullScreen ? { flex: 1 } : { height: getChartHeight(layout) }}>
        {page.hasFailed ? (
          <FallbackChart symbol={symbol} range={range} />
        ) : (
          <InteractiveChart {...chart} />
        )}
      </View>
      <RangePicker selectedRange={range} onSelect={chart.setRange} />
      {lacksIntradayBars && (
        <AppText variant="caption" color="warning">
          {t('chart.noIntraday')}
        </AppText>
      )}
      {page.hasFailed && <RetryNotice message={t('chart.pageFailure')} onRetry={page.retryLoad} />}
      {!page.hasFailed && isEditing && <DrawingToolbar {...drawings} />}
      {!page.hasFailed && !isEditing && (
        <ChartToolbar
          drawings={drawings}
          onOpenFullScreen={isFullScreen ? undefined : openFullScreen}
        />
      )}
    </View>
  );
}
