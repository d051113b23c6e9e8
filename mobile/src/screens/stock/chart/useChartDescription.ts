import { useTranslation } from 'react-i18next';

import type { CandleSeries } from '../../../api/stockQueries';
import { formatPrice } from '../../../format/price';

/** Returns what a screen reader says in place of the chart. */
export function useChartDescription(series: CandleSeries | undefined): string {
  const { t } = useTranslation();
  return t('chart.description', {
    firstPrice: formatPrice(series?.items[0]?.close ?? null),
    lastPrice: formatPrice(series?.items.at(-1)?.close ?? null),
  });
}
