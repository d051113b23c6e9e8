import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { hasSymbol } from '../../domain/watchlist';
import { useWatchlists } from '../../stores/watchlistStore';

/** The star is filled while any watchlist has `symbol`. */
export function AddToWatchlistButton({ symbol }: { symbol: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWatched = useWatchlists().some((watchlist) => hasSymbol(watchlist, symbol));

  return (
    <IconButton
      icon={Star}
      label={t('watchlists.addToWatchlist')}
      color={isWatched ? 'highlight' : 'textSecondary'}
      isFilled={isWatched}
      onPress={() => navigation.navigate('AddToWatchlist', { symbol })}
    />
  );
}
