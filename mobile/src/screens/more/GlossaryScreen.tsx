import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TopicsScreen } from './TopicsScreen';

export function GlossaryScreen(): ReactNode {
  const { t } = useTranslation();
  return <TopicsScreen {...t('glossary', { returnObjects: true })} />;
}
