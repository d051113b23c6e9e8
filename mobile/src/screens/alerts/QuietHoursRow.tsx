import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { MenuRow } from '../../components/MenuRow';
import { settingsStore } from '../../stores/settingsStore';

export function QuietHoursRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { quietStart, quietEnd } = useStore(settingsStore);

  return (
    <MenuRow
      icon={Moon}
      label={t('alerts.quietHours.title')}
      value={quietStart && quietEnd ? `${quietStart}–${quietEnd}` : t('alerts.quietHours.off')}
      onPress={() => navigation.navigate('QuietHours')}
    />
  );
}
