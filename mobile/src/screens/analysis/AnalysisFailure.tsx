import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../components/useAnnouncement';
import { getFailureKey } from './analysisLabels';

export function AnalysisFailure({ errorCode }: { errorCode: string }): ReactNode {
  const { t } = useTranslation();
  const failureKey = getFailureKey(errorCode);
  const title = t(`analysis.failures.${failureKey}.title`);
  useAnnouncement(title);

  return (
    <EmptyState icon={CircleAlert} title={title} hint={t(`analysis.failures.${failureKey}.hint`)} />
  );
}
