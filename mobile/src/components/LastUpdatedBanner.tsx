import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Resource } from '../api/useResource';
import { formatTimestamp } from '../format/date';
import { useLanguage } from '../stores/settingsStore';
import { Banner } from './Banner';

/** Appears while `resource` cannot be refreshed, with the age of its cached data if it has any. */
export function LastUpdatedBanner({ resource }: { resource: Resource<unknown> }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data, failure, updatedAt, refresh } = resource;
  if (failure === null) {
    return null;
  }

  const isOffline = failure === 'offline';
  const cause = t(`common.failures.${failure}.title`);
  const time = formatTimestamp(new Date(updatedAt), language);
  const texts =
    data === undefined
      ? { title: cause, message: t(`common.failures.${failure}.hint`) }
      : { title: t('common.lastUpdated', { time }), message: cause };

  return (
    <Banner
      icon={isOffline ? WifiOff : CloudOff}
      {...texts}
      action={isOffline ? undefined : { label: t('common.retry'), onPress: () => void refresh() }}
    />
  );
}
