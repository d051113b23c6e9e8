import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { CandleSeries } from '../../../api/stockQueries';
import type { Resource } from '../../../api/useResource';
import { AppText } from '../../../components/AppText';
import { RetryNotice } from '../../../components/RetryNotice';
import { useTheme } from '../../../theme/ThemeProvider';

/** Covers the chart's area with its loading, empty, error or offline state. */
export function ChartPlaceholder({ candles }: { candles: Resource<CandleSeries> }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data, failure, refresh } = candles;
  const hasFailed = !data && failure !== null;
  const isEmpty = data?.items.length === 0;

  return (
    <View className="absolute inset-0 items-center justify-center bg-background px-4">
      {hasFailed && (
        <RetryNotice
          message={t(failure === 'offline' ? 'chart.offline' : 'chart.candlesFailure')}
          failure={failure}
          onRetry={refresh}
        />
      )}
      {isEmpty && (
        <AppText color="textSecondary" className="text-center">
          {t('chart.empty')}
        </AppText>
      )}
      {!hasFailed && !isEmpty && (
        <View accessible aria-label={t('chart.loading')}>
          <ActivityIndicator color={colors.textTertiary} />
        </View>
      )}
    </View>
  );
}
