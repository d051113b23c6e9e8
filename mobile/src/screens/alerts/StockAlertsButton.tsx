import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { IconButton } from '../../components/IconButton';
import { alertStore } from '../../stores/alertStore';

export function StockAlertsButton({ symbol }: { symbol: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasEnabledAlert = useStore(alertStore, (alerts) =>
    Object.values(alerts).some((alert) => alert.enabled && alert.symbol === symbol),
  );

  return (
    <IconButton
      icon={Bell}
      label={t('alerts.title')}
      color={hasEnabledAlert ? 'highlight' : undefined}
      isFilled={hasEnabledAlert}
      onPress={() => navigation.navigate('StockAlerts', { symbol })}
    />
  );
}
