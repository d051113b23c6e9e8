import History from 'lucide-react-native/icons/history';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import type { Analysis } from '../../domain/analysis';
import { formatClockTime, getLocalDate } from '../../format/date';
import type { AnalysisStackParams, TabScreenProps } from '../../navigation/routes';
import { useAnalyses } from '../../stores/analysisStore';
import { getAnalysisTitle } from './analysisLabels';
import { AnalysisRow } from './AnalysisRow';
import { useDayLabel } from './useDayLabel';
import { useDeleteAnalysis } from './useDeleteAnalysis';

interface HistoryItem {
  analysis: Analysis;
  isFirstOfDay: boolean;
}

function buildHistoryItems(analyses: Analysis[]): HistoryItem[] {
  const dates = analyses.map(({ createdAt }) => getLocalDate(new Date(createdAt)));
  return analyses.map((analysis, index) => ({
    analysis,
    isFirstOfDay: dates[index] !== dates[index - 1],
  }));
}

function DayHeader({ isoTime }: { isoTime: string }): ReactNode {
  const getDayLabel = useDayLabel();
  return <SectionLabel className="px-4 pt-4">{getDayLabel(isoTime)}</SectionLabel>;
}

function HistoryRow({ analysis, isFirstOfDay }: HistoryItem): ReactNode {
  const { t } = useTranslation();
  const confirmDeletion = useDeleteAnalysis();
  const time = formatClockTime(new Date(analysis.createdAt));

  return (
    <>
      {isFirstOfDay && <DayHeader isoTime={analysis.createdAt} />}
      <View className="flex-row items-center border-b border-border pl-4 pr-1">
        <View className="flex-1">
          <AnalysisRow analysis={analysis} timeLabel={time} />
        </View>
        <IconButton
          variant="plain"
          icon={Trash}
          label={t('analysis.deletion.named', { title: getAnalysisTitle(analysis, t), time })}
          onPress={() => void confirmDeletion(analysis)}
        />
      </View>
    </>
  );
}

export function AnalysisHistoryScreen({
  navigation,
}: TabScreenProps<AnalysisStackParams, 'AnalysisHistory'>): ReactNode {
  const { t } = useTranslation();
  const analyses = useAnalyses();

  return (
    <Screen title={t('analysis.history.title')}>
      <List
        data={buildHistoryItems(analyses)}
        keyExtractor={({ analysis }) => analysis.id}
        renderItem={({ item }) => <HistoryRow {...item} />}
        ListEmptyComponent={
          <EmptyState
            icon={History}
            title={t('analysis.history.emptyTitle')}
            hint={t('analysis.history.emptyHint')}
            action={{
              label: t('analysis.history.emptyAction'),
              onPress: () => navigation.goBack(),
            }}
          />
        }
      />
    </Screen>
  );
}
