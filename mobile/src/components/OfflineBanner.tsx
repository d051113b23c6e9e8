import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../api/useIsOnline';
import { Banner } from './Banner';

/** Explains an action that is disabled offline. It renders nothing while online. */
export function OfflineBanner({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    !isOnline && (
      <Banner icon={WifiOff} title={t('common.failures.offline.title')} message={message} />
    )
  );
}
