import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useServices } from '../../services/ServicesContext';

export function PermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { notifier } = useServices();

  return (
    <Banner
      icon={BellOff}
      title={t('alerts.permission.title')}
      message={t('alerts.permission.message')}
      action={{
        label: t('alerts.permission.openSettings'),
        onPress: () => void notifier.openSettings(),
      }}
    />
  );
}
