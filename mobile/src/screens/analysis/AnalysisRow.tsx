import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import type { Analysis } from '../../domain/analysis';
import { useServices } from '../../services/ServicesContext';
import { getAnalysisTitle, getFailureKey, TREND_COLORS } from './analysisLabels';
import { ChartImage } from './ChartImage';

function AnalysisSummary({ analysis }: { analysis: Analysis }): ReactNode {
  const { t } = useTranslation();
  switch (analysis.status) {
    case 'pending':
      return (
        <AppText variant="caption" color="highlight">
          {t('analysis.progress.title')}
        </AppText>
      );
    case 'failed':
      return (
        <AppText variant="caption" color="warning">
          {t(`analysis.failures.${getFailureKey(analysis.errorCode)}.title`)}
        </AppText>
      );
    case 'done':
      return (
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="link" color={TREND_COLORS[analysis.trend]}>
            {t(`analysis.trends.${analysis.trend}`)}
          </AppText>
          <AppText variant="caption" color="textTertiary">
            {t('analysis.history.confidence', { confidence: analysis.confidence })}
          </AppText>
          {analysis.isSample && <Badge label={t('common.sample')} color="warning" />}
        </View>
      );
  }
}

export function AnalysisRow({
  analysis,
  timeLabel,
}: {
  analysis: Analysis;
  timeLabel: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { imageStore } = useServices();

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('AnalysisResult', { analysisId: analysis.id })}
      className="flex-row items-center gap-3 py-3 active:opacity-60"
    >
      <View className="h-12 w-14 overflow-hidden rounded-lg border border-border bg-surfaceRaised">
        <ChartImage uri={imageStore.getDisplayUri(analysis.imageUri)} contentFit="cover" />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center justify-between gap-2">
          <AppText variant="strong" numberOfLines={1} className="shrink">
            {getAnalysisTitle(analysis, t)}
          </AppText>
          <AppText variant="caption" color="textTertiary">
            {timeLabel}
          </AppText>
        </View>
        <AnalysisSummary analysis={analysis} />
      </View>
    </Pressable>
  );
}
