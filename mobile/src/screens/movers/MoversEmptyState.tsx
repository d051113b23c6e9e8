import { useNavigation } from '@react-navigation/native';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';

export function MoversEmptyState({ isAvailable }: { isAvailable: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return isAvailable ? (
    <EmptyState
      icon={SearchX}
      title={t('movers.emptyTitle')}
      hint={t('movers.emptyHint')}
      action={{
        label: t('movers.filter.edit'),
        onPress: () => navigation.navigate('MoversFilter'),
      }}
    />
  ) : (
    <EmptyState
      icon={MessageCircleOff}
      title={t('movers.redditUnavailableTitle')}
      hint={t('movers.redditUnavailableHint')}
      action={{ label: t('movers.readNews'), onPress: () => navigation.navigate('News') }}
    />
  );
}
