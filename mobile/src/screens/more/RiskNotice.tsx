import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { TopicRow } from './TopicRow';

const RISKS = [
  { name: 'loss', icon: TrendingDown },
  { name: 'liquidity', icon: Lock },
  { name: 'manipulation', icon: Megaphone },
  { name: 'data', icon: Clock },
] as const;

/** The text of the risk notice. It fills the body of a `Screen`. */
export function RiskNotice(): ReactNode {
  const { t } = useTranslation();

  return (
    <ScrollContent>
      <AppText>{t('settings.riskNotice.introduction')}</AppText>
      <RowGroup>
        {RISKS.map(({ name, icon }) => (
          <TopicRow
            key={name}
            icon={icon}
            iconColor="warning"
            title={t(`settings.riskNotice.${name}.title`)}
            body={t(`settings.riskNotice.${name}.body`)}
          />
        ))}
      </RowGroup>
    </ScrollContent>
  );
}
