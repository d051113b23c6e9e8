import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { cancelAnalysis } from '../../analyses/analysisLifecycle';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useTheme } from '../../theme/ThemeProvider';

export function AnalysisProgress({ analysisId }: { analysisId: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View className="items-center gap-2 px-8 py-12">
      <View className="mb-2 h-14 justify-center">
        <ActivityIndicator size="large" color={colors.highlight} />
      </View>
      <AppText role="heading" variant="heading">
        {t('analysis.progress.title')}
      </AppText>
      <AppText color="textSecondary" className="text-center">
        {t('analysis.progress.hint')}
      </AppText>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={() => cancelAnalysis(analysisId)}
        className="mt-4 min-w-40"
      />
    </View>
  );
}
