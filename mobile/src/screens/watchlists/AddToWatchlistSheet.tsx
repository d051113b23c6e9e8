import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { MenuRow } from '../../components/MenuRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { getTicker } from '../../domain/symbol';
import type { RootScreenProps } from '../../navigation/routes';
import { addToWatchlist, createWatchlist, useWatchlists } from '../../stores/watchlistStore';
import { AddToWatchlistRow } from './AddToWatchlistRow';
import { WatchlistNameSheet } from './WatchlistNameSheet';

export function AddToWatchlistSheet({
  route,
  navigation,
}: RootScreenProps<'AddToWatchlist'>): ReactNode {
  const { t } = useTranslation();
  const { symbol } = route.params;
  const ticker = getTicker(symbol);
  const watchlists = useWatchlists();
  const [isCreating, setIsCreating] = useState(watchlists.length === 0);

  if (isCreating) {
    return (
      <WatchlistNameSheet
        title={t('watchlists.createFor', { ticker })}
        onSubmit={(name) => {
          addToWatchlist(createWatchlist(name), symbol);
          setIsCreating(false);
        }}
      />
    );
  }
  return (
    <Sheet
      title={t('watchlists.addTitle', { ticker })}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <RowGroup>
        <MenuRow
          icon={Plus}
          color="highlight"
          label={t('watchlists.create')}
          trailingIcon={null}
          onPress={() => setIsCreating(true)}
        />
        {watchlists.map((watchlist) => (
          <AddToWatchlistRow key={watchlist.id} watchlist={watchlist} symbol={symbol} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
