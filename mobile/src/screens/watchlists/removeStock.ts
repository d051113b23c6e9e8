import { getTicker } from '../../domain/symbol';
import type { WatchlistItem } from '../../domain/watchlist';
import { i18n } from '../../i18n/i18n';
import { playImpactHaptic } from '../../services/haptics';
import { showToast } from '../../stores/toastStore';
import { findWatchlist, removeFromWatchlist } from '../../stores/watchlistStore';
import { addStock } from './addStock';

/** The list can be edited or deleted while Undo is offered. */
function restoreStock(watchlistId: string, { symbol, addedAt }: WatchlistItem): void {
  const watchlist = findWatchlist(watchlistId);
  if (watchlist) {
    showToast({ message: addStock(watchlist, symbol, addedAt).message });
  }
}

/** Removes `item` with haptics, and offers Undo. */
export function removeStock(watchlistId: string, item: WatchlistItem): void {
  removeFromWatchlist(watchlistId, item.symbol);
  playImpactHaptic();
  showToast({
    message: i18n.t('watchlists.removed', { ticker: getTicker(item.symbol) }),
    action: { label: i18n.t('common.undo'), onPress: () => restoreStock(watchlistId, item) },
  });
}
