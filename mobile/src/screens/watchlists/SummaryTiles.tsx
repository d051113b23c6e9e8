import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Quote } from '../../api/types';
import { StatTile } from '../../components/StatTile';
import { summarizeQuotes } from '../../domain/watchlistEntries';
import { formatChangePct, formatDecimal } from '../../format/number';
import { getDirectionColor } from '../../theme/tokens';

interface SummaryTilesProps {
  stockCount: number;
  quotes: Quote[];
}

export function SummaryTiles({ stockCount, quotes }: SummaryTilesProps): ReactNode {
  const { t } = useTranslation();
  const { risingCount, averageChangePct } = summarizeQuotes(quotes);

  return (
    <View className="flex-row gap-2 border-b border-border px-4 pb-3 pt-1">
      <StatTile label={t('watchlists.summary.stockCount')} value={formatDecimal(stockCount, 0)} />
      <StatTile
        label={t('watchlists.summary.risingCount')}
        value={formatDecimal(risingCount, 0)}
        color={getDirectionColor(risingCount)}
      />
      <View className="flex-[1.4] flex-row">
        <StatTile
          label={t('watchlists.summary.averageChange')}
          value={formatChangePct(averageChangePct)}
          color={getDirectionColor(averageChangePct)}
        />
      </View>
    </View>
  );
}
