import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NameSheet } from '../../components/NameSheet';
import { MAX_WATCHLIST_NAME_LENGTH, type Watchlist } from '../../domain/watchlist';
import { playSuccessHaptic } from '../../services/haptics';
import { findWatchlistByName } from '../../stores/watchlistStore';

interface WatchlistNameSheetProps {
  title: string;
  /** The list being renamed, whose own name is no conflict. */
  watchlist?: Watchlist;
  onSubmit: (name: string) => void;
}

/** Asks for a name that no other watchlist has. */
export function WatchlistNameSheet({
  title,
  watchlist,
  onSubmit,
}: WatchlistNameSheetProps): ReactNode {
  const { t } = useTranslation();

  function findNameError(name: string): string | undefined {
    const sameNameList = findWatchlistByName(name);
    return sameNameList && sameNameList.id !== watchlist?.id
      ? t('watchlists.duplicateName')
      : undefined;
  }

  return (
    <NameSheet
      title={title}
      initialName={watchlist?.name}
      maxLength={MAX_WATCHLIST_NAME_LENGTH}
      findNameError={findNameError}
      onSubmit={(name) => {
        playSuccessHaptic();
        onSubmit(name);
      }}
    />
  );
}
