import { useStore } from 'zustand';

import { useExchanges } from '../../api/marketQueries';
import { moversFilterStore } from '../../stores/moversFilterStore';
import { useSettings } from '../../stores/settingsStore';

export interface MoversFilter {
  /** Null includes every country. */
  country: string | null;
  maxPrice: number;
  minDollarVolume: number;
}

/** Includes every country while the server has no data for the selected one. */
export function useMoversFilter(): MoversFilter {
  const { country, minDollarVolume } = useStore(moversFilterStore);
  const maxPrice = useSettings((settings) => settings.defaultMaxPrice);
  const isCountryEmpty = useExchanges().data?.items.every(
    (exchange) => exchange.country !== country || exchange.latestSessionDate === null,
  );
  return { country: isCountryEmpty ? null : country, maxPrice, minDollarVolume };
}
