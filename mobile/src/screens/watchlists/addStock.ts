import { getTicker } from '../../domain/symbol';
import { MAX_WATCHLIST_ITEM_COUNT, type Watchlist } from '../../domain/watchlist';
import { i18n } from '../../i18n/i18n';
import { playSuccessHaptic } from '../../services/haptics';
import { addToWatchlist } from '../../stores/watchlistStore';

export interface AdditionFeedback {
  isAdded: boolean;
  message: string;
}

/** Adds `symbol` with haptics, and returns the confirmation or the reason for refusing it. */
export function addStock(watchlist: Watchlist, symbol: string, addedAt?: string): AdditionFeedback {
  const result = addToWatchlist(watchlist, symbol, addedAt);
  const isAdded = result === 'added';
  if (isAdded) {
    playSuccessHaptic();
  }
  const message = i18n.t(`watchlists.additionResults.${result}`, {
    ticker: getTicker(symbol),
    maxCount: MAX_WATCHLIST_ITEM_COUNT,
  });
  return { isAdded, message };
}
