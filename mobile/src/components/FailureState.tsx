import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FailureReason } from '../api/useResourceStatus';
import { EmptyState } from './EmptyState';

interface FailureStateProps {
  failure: FailureReason;
  onRetry: () => Promise<void>;
}

/** Replaces content that could not be loaded. Offline it has no Retry: reconnecting retries. */
export function FailureState({ failure, onRetry }: FailureStateProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = failure === 'offline';

  return (
    <EmptyState
      icon={isOffline ? WifiOff : CloudOff}
      title={t(`common.failures.${failure}.title`)}
      hint={t(`common.failures.${failure}.hint`)}
      action={isOffline ? undefined : { label: t('common.retry'), onPress: () => void onRetry() }}
    />
  );
}
