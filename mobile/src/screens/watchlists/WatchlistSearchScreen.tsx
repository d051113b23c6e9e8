import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { StockSearch } from '../../components/StockSearch';
import { TextButton } from '../../components/TextButton';
import { hasSymbol } from '../../domain/watchlist';
import type { RootScreenProps } from '../../navigation/routes';
import { showToast } from '../../stores/toastStore';
import { useWatchlist } from '../../stores/watchlistStore';
import { addStock } from './addStock';

/** Stays open after an addition, so that several stocks can be added in one visit. */
export function WatchlistSearchScreen({
  route,
  navigation,
}: RootScreenProps<'WatchlistSearch'>): ReactNode {
  const { t } = useTranslation();
  const watchlist = useWatchlist(route.params.watchlistId);
  const addSymbol = useCallback(
    (symbol: string) => {
      if (watchlist) {
        showToast({ message: addStock(watchlist, symbol).message });
      }
    },
    [watchlist],
  );

  return (
    watchlist && (
      <Screen
        title={t('watchlists.addStocks')}
        subtitle={`${watchlist.name} · ${t('watchlists.stockCount', { count: watchlist.items.length })}`}
        actions={<TextButton label={t('common.done')} onPress={() => navigation.goBack()} />}
      >
        <StockSearch
          onSelect={addSymbol}
          getBadge={({ symbol }) => (hasSymbol(watchlist, symbol) ? t('watchlists.inList') : null)}
        />
      </Screen>
    )
  );
}
