import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useExchanges } from '../../api/marketQueries';
import { AppText } from '../../components/AppText';
import { useCurrentTime } from '../../components/useCurrentTime';
import { formatZonedClockTime } from '../../format/date';

/** An older response may predate the open or the close. */
const MAX_STATUS_AGE_MS = 5 * 60_000;

export function MarketStatusPill({ country }: { country: string }): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { data, updatedAt } = useExchanges();
  if (!data || now.getTime() - updatedAt > MAX_STATUS_AGE_MS) {
    return null;
  }

  const openExchange = data.items.find(
    (exchange) => exchange.country === country && exchange.isOpen,
  );
  return (
    <View
      accessible
      className="flex-row items-center gap-1.5 rounded-full border border-border bg-surfaceRaised px-2.5 py-1"
    >
      <View
        className={`h-[7px] w-[7px] rounded-full ${openExchange ? 'bg-success' : 'bg-textTertiary'}`}
      />
      <AppText variant="monoCaption" color="textSecondary">
        {openExchange
          ? t(country === 'US' ? 'movers.usMarketOpen' : 'movers.marketOpen', {
              time: formatZonedClockTime(now, openExchange.timeZone),
            })
          : t('movers.marketClosed')}
      </AppText>
    </View>
  );
}
