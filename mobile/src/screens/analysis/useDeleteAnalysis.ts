import { useTranslation } from 'react-i18next';

import { deleteAnalysis } from '../../analyses/analysisLifecycle';
import type { Analysis } from '../../domain/analysis';
import { useServices } from '../../services/ServicesContext';

/** Returns a function that asks for confirmation, and resolves to true if it deleted. */
export function useDeleteAnalysis(): (analysis: Analysis) => Promise<boolean> {
  const { t } = useTranslation();
  const services = useServices();

  return async (analysis) => {
    const isConfirmed = await services.requestConfirmation({
      title: t('analysis.deletion.title'),
      message: t('analysis.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteAnalysis(services, analysis);
    }
    return isConfirmed;
  };
}
