import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { RiskNotice } from './RiskNotice';

export function RiskNoticeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.riskNotice.title')}>
      <RiskNotice />
    </Screen>
  );
}
