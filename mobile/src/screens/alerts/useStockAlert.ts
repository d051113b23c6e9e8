import { useStore } from 'zustand';

import type { Quote } from '../../api/types';
import type { Alert, AlertType } from '../../domain/alert';
import { adjustAlertForSplits } from '../../domain/alertRules';
import { alertStore, findAlert } from '../../stores/alertStore';

/** Returns the stock's alert of `type`, with its threshold on the price scale of `quote`. */
export function useStockAlert(quote: Quote, type: AlertType): Alert | undefined {
  const alert = useStore(alertStore, () => findAlert(quote.symbol, type));
  return alert && adjustAlertForSplits(alert, quote);
}
