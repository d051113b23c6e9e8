import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SearchButton } from '../../components/SearchButton';
import type { WatchlistsScreenProps } from '../../navigation/routes';
import { useWatchlists } from '../../stores/watchlistStore';
import { SortableWatchlists } from './SortableWatchlists';

export function WatchlistsScreen({ navigation }: WatchlistsScreenProps<'Watchlists'>): ReactNode {
  const { t } = useTranslation();
  const watchlists = useWatchlists();

  function openCreateSheet(): void {
    navigation.navigate('CreateWatchlist');
  }

  return (
    <Screen
      isRoot
      title={t('tabs.watchlists')}
      actions={
        <>
          <IconButton icon={Plus} label={t('watchlists.create')} onPress={openCreateSheet} />
          <SearchButton />
        </>
      }
    >
      {watchlists.length === 0 ? (
        <EmptyState
          icon={Star}
          title={t('watchlists.emptyTitle')}
          hint={t('watchlists.emptyHint')}
          action={{ label: t('watchlists.createFirst'), onPress: openCreateSheet }}
        />
      ) : (
        <SortableWatchlists watchlists={watchlists} />
      )}
    </Screen>
  );
}
