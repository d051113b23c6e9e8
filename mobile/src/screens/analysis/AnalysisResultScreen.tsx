import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { formatClockTime } from '../../format/date';
import type { RootScreenProps } from '../../navigation/routes';
import { useAnalysis } from '../../stores/analysisStore';
import { AnalysisFailure } from './AnalysisFailure';
import { getAnalysisTitle } from './analysisLabels';
import { AnalysisProgress } from './AnalysisProgress';
import { AnalysisReport } from './AnalysisReport';
import { ImagePreview } from './ImagePreview';
import { RetryFooter } from './RetryFooter';
import { useDayLabel } from './useDayLabel';
import { useDeleteAnalysis } from './useDeleteAnalysis';

/** Follows one analysis from its progress state to its report or failure. */
export function AnalysisResultScreen({
  navigation,
  route,
}: RootScreenProps<'AnalysisResult'>): ReactNode {
  const { t } = useTranslation();
  const analysis = useAnalysis(route.params.analysisId);
  const getDayLabel = useDayLabel();
  const confirmDeletion = useDeleteAnalysis();
  if (!analysis) {
    return null;
  }

  const deleteAndClose = async (): Promise<void> => {
    if (await confirmDeletion(analysis)) {
      navigation.goBack();
    }
  };

  return (
    <Screen
      title={getAnalysisTitle(analysis, t)}
      subtitle={t('analysis.result.time', {
        day: getDayLabel(analysis.createdAt),
        time: formatClockTime(new Date(analysis.createdAt)),
      })}
      actions={
        <IconButton icon={Trash} label={t('common.delete')} onPress={() => void deleteAndClose()} />
      }
      footer={analysis.status === 'failed' && <RetryFooter analysisId={analysis.id} />}
    >
      <ScrollContent>
        <View className="gap-3">
          <ImagePreview analysis={analysis} />
          {analysis.status === 'pending' && <AnalysisProgress analysisId={analysis.id} />}
          {analysis.status === 'failed' && <AnalysisFailure errorCode={analysis.errorCode} />}
          {analysis.status === 'done' && <AnalysisReport analysis={analysis} />}
        </View>
      </ScrollContent>
    </Screen>
  );
}
