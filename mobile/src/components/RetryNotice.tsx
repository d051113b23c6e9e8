import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FailureReason } from '../api/useResourceStatus';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

interface RetryNoticeProps {
  message: string;
  onRetry: () => unknown;
  /** Offline there is no Retry, because reconnecting retries. */
  failure?: FailureReason;
}

/** Reports that one part of the screen failed while the rest still works. */
export function RetryNotice({ message, onRetry, failure }: RetryNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-between gap-3">
      <AppText variant="caption" color="warning" className="shrink">
        {message}
      </AppText>
      {failure !== 'offline' && <TextButton label={t('common.retry')} onPress={onRetry} />}
    </View>
  );
}
