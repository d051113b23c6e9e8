import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { flushWrites, useWriteStatus } from '../stores/persistence/writeQueue';
import { Banner } from './Banner';

export function FailedWriteBanner(): ReactNode {
  const { t } = useTranslation();
  const hasFailedWrite = useWriteStatus((status) => status.hasFailedWrite);

  return (
    hasFailedWrite && (
      <Banner
        icon={CircleAlert}
        color="danger"
        title={t('common.failedWrite.title')}
        message={t('common.failedWrite.hint')}
        action={{ label: t('common.retry'), onPress: () => void flushWrites() }}
      />
    )
  );
}
