import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Resource } from '../api/useResource';
import { formatTimestamp } from '../format/date';
import { useLanguage } from '../stores/settingsStore';
import { Banner } from './Banner';

/** Appears while `resource` has cached data that cannot be refreshed. */
export function LastUpdatedBanner({ resource }: { resource: Resource<unknown> }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data, failure, updatedAt, refresh } = resource;
  if (data === undefined || failure === null) {
    return null;
  }

  const isOffline = failure === 'offline';
  return (
    <Banner
      icon={isOffline ? WifiOff : CloudOff}
      title={t('common.lastUpdated', { time: formatTimestamp(new Date(updatedAt), language) })}
      message={t(`common.failures.${failure}.title`)}
      action={isOffline ? undefined : { label: t('common.retry'), onPress: () => void refresh() }}
    />
  );
}
