import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TopicsScreen } from './TopicsScreen';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return <TopicsScreen {...t('privacy', { returnObjects: true })} />;
}
