import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import type { Watchlist } from '../../domain/watchlist';

interface WatchlistOptionsButtonProps {
  watchlist: Watchlist;
  variant?: 'plain';
}

export function WatchlistOptionsButton({
  watchlist,
  variant,
}: WatchlistOptionsButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon={Ellipsis}
      variant={variant}
      label={t('watchlists.options', { name: watchlist.name })}
      onPress={() => navigation.navigate('WatchlistOptions', { watchlistId: watchlist.id })}
    />
  );
}
