import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';

export function ScheduleNote({ className }: { className?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color="textTertiary" className={className}>
      {t('alerts.scheduleNote')}
    </AppText>
  );
}
