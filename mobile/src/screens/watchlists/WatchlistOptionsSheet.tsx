import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/Field';
import { MenuRow } from '../../components/MenuRow';
import { RowGroup } from '../../components/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { WATCHLIST_SORTS, type Watchlist } from '../../domain/watchlist';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useWatchlist, watchlistStore } from '../../stores/watchlistStore';
import { WatchlistNameSheet } from './WatchlistNameSheet';

export function WatchlistOptionsSheet({
  route,
  navigation,
}: RootScreenProps<'WatchlistOptions'>): ReactNode {
  const { t } = useTranslation();
  const { requestConfirmation } = useServices();
  const watchlist = useWatchlist(route.params.watchlistId);
  const [isRenaming, setIsRenaming] = useState(false);

  async function confirmDeletion({ id, name }: Watchlist): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('watchlists.deleteTitle', { name }),
      message: t('watchlists.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.popTo('Tabs', {
        screen: 'WatchlistsTab',
        params: { screen: 'Watchlists', pop: true },
      });
      watchlistStore.remove(id);
    }
  }

  if (!watchlist) {
    return null;
  }
  if (isRenaming) {
    return (
      <WatchlistNameSheet
        title={t('watchlists.rename')}
        watchlist={watchlist}
        onSubmit={(name) => {
          watchlistStore.put({ ...watchlist, name });
          navigation.goBack();
        }}
      />
    );
  }
  return (
    <Sheet title={watchlist.name}>
      <Field label={t('watchlists.sortBy')}>
        <SegmentedControl
          label={t('watchlists.sortBy')}
          options={WATCHLIST_SORTS.map((value) => ({
            value,
            label: t(`watchlists.sorts.${value}`),
          }))}
          selectedValue={watchlist.sort}
          onSelect={(sort) => watchlistStore.put({ ...watchlist, sort })}
        />
      </Field>
      <RowGroup>
        <MenuRow icon={Pencil} label={t('watchlists.rename')} onPress={() => setIsRenaming(true)} />
        <MenuRow
          icon={Trash}
          color="danger"
          label={t('watchlists.delete')}
          trailingIcon={null}
          onPress={() => void confirmDeletion(watchlist)}
        />
      </RowGroup>
    </Sheet>
  );
}
