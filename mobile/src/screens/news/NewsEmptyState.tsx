import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';

interface NewsEmptyStateProps {
  isSourceUnavailable: boolean;
  /** Omitted when the list already shows every source. */
  onShowAll?: () => void;
}

export function NewsEmptyState({ isSourceUnavailable, onShowAll }: NewsEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const reason = isSourceUnavailable ? 'redditUnavailable' : 'empty';

  return (
    <EmptyState
      icon={isSourceUnavailable ? MessageCircleOff : Newspaper}
      title={t(`news.${reason}.title`)}
      hint={t(`news.${reason}.hint`)}
      action={onShowAll && { label: t('news.showAllSources'), onPress: onShowAll }}
    />
  );
}
