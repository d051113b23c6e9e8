import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { useCandles, type CandleRange } from '../../../api/stockQueries';
import { AppText } from '../../../components/AppText';
import { formatDate } from '../../../format/date';
import { formatPrice } from '../../../format/price';
import { useLanguage } from '../../../stores/settingsStore';
import { useTheme } from '../../../theme/ThemeProvider';
import { getDirectionColor } from '../../../theme/tokens';
import { ChartPlaceholder } from './ChartPlaceholder';
import { getLinePoints, LINE_VIEW_BOX } from './linePoints';
import { isIntradayRange } from './ranges';
import { useChartDescription } from './useChartDescription';

function AxisLabels({ labels, className }: { labels: string[]; className: string }): ReactNode {
  return (
    <View className={`justify-between ${className}`}>
      {labels.map((label, index) => (
        <AppText key={index} variant="monoCaption" color="textTertiary">
          {label}
        </AppText>
      ))}
    </View>
  );
}

/** A line of daily closes that needs no WebView. */
export function FallbackChart({
  symbol,
  range,
}: {
  symbol: string;
  range: CandleRange;
}): ReactNode {
  const { colors } = useTheme();
  const language = useLanguage();
  const candles = useCandles(symbol, isIntradayRange(range) ? '1mo' : range);
  const description = useChartDescription(candles.data);
  const items = candles.data?.items ?? [];
  const [firstCandle] = items;
  const lastCandle = items.at(-1);
  if (!firstCandle || !lastCandle) {
    return <ChartPlaceholder candles={candles} />;
  }

  const closes = items.map(({ close }) => close);
  return (
    <View accessible role="img" aria-label={description} className="flex-1 flex-row gap-2 pt-2">
      <View className="flex-1">
        <View className="flex-1">
          <Svg width="100%" height="100%" viewBox={LINE_VIEW_BOX} preserveAspectRatio="none">
            <Polyline
              testID="fallbackLine"
              points={getLinePoints(closes)}
              fill="none"
              stroke={colors[getDirectionColor(lastCandle.close - firstCandle.close)]}
              strokeWidth={2}
              strokeLinejoin="round"
              vectorEffect="non-scaling-stroke"
            />
          </Svg>
        </View>
        <AxisLabels
          className="flex-row"
          labels={[firstCandle, lastCandle].map(({ time }) => formatDate(time, language))}
        />
      </View>
      <AxisLabels
        className="pb-4"
        labels={[Math.max(...closes), Math.min(...closes)].map(formatPrice)}
      />
    </View>
  );
}
