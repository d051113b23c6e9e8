import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import type { WatchlistsScreenProps } from '../../navigation/routes';
import { useWatchlist } from '../../stores/watchlistStore';
import { WatchlistOptionsButton } from './WatchlistOptionsButton';
import { WatchlistStocks } from './WatchlistStocks';

export function WatchlistScreen({
  route,
  navigation,
}: WatchlistsScreenProps<'Watchlist'>): ReactNode {
  const { t } = useTranslation();
  const watchlist = useWatchlist(route.params.watchlistId);
  if (!watchlist) {
    return null;
  }

  function openSearch(): void {
    navigation.navigate('WatchlistSearch', route.params);
  }

  return (
    <Screen
      title={watchlist.name}
      titleVariant="title"
      actions={
        <>
          <IconButton icon={Plus} label={t('watchlists.addStocks')} onPress={openSearch} />
          <WatchlistOptionsButton watchlist={watchlist} />
        </>
      }
    >
      {watchlist.items.length === 0 ? (
        <EmptyState
          icon={Search}
          title={t('watchlists.noStocksTitle')}
          hint={t('watchlists.noStocksHint')}
          action={{ label: t('watchlists.findStocks'), onPress: openSearch }}
        />
      ) : (
        <WatchlistStocks watchlist={watchlist} />
      )}
    </Screen>
  );
}
