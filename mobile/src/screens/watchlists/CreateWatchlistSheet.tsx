import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '../../navigation/routes';
import { createWatchlist } from '../../stores/watchlistStore';
import { WatchlistNameSheet } from './WatchlistNameSheet';

export function CreateWatchlistSheet({
  navigation,
}: RootScreenProps<'CreateWatchlist'>): ReactNode {
  const { t } = useTranslation();

  function openNewWatchlist(name: string): void {
    const watchlistId = createWatchlist(name).id;
    navigation.popTo('Tabs', {
      screen: 'WatchlistsTab',
      params: { screen: 'Watchlist', params: { watchlistId } },
    });
  }

  return <WatchlistNameSheet title={t('watchlists.create')} onSubmit={openNewWatchlist} />;
}
