import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { runAnalysis } from '../../analyses/analysisLifecycle';
import { useIsOnline } from '../../api/useIsOnline';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useServices } from '../../services/ServicesContext';
import { analysisStore } from '../../stores/analysisStore';
import { useAnalysisGate } from './useAnalysisGate';

export function RetryFooter({ analysisId }: { analysisId: string }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isOnline = useIsOnline();
  const checkCanStart = useAnalysisGate();

  function retryAnalysis(): void {
    // The store is read here, because a second tap can arrive before the next render.
    const analysis = analysisStore.getState()[analysisId];
    if (analysis?.status === 'failed' && checkCanStart()) {
      const { status, errorCode, ...input } = analysis;
      void runAnalysis(services, input);
    }
  }

  return (
    <>
      <AppText variant="caption" color="textTertiary" className="text-center">
        {t(isOnline ? 'analysis.quota.notCounted' : 'analysis.offline')}
      </AppText>
      <Button label={t('common.retry')} isDisabled={!isOnline} onPress={retryAnalysis} />
    </>
  );
}
