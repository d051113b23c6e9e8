import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from './EmptyState';

interface RecoveryScreenProps {
  cause: 'crash' | 'storage';
  onRetry: () => void;
}

export function RecoveryScreen({ cause, onRetry }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center">
      <EmptyState
        icon={CircleAlert}
        title={t(`common.recovery.${cause}.title`)}
        hint={t(`common.recovery.${cause}.hint`)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}
