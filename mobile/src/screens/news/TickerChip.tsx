import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { getTicker } from '../../domain/symbol';
import { getMarketLabel } from '../../i18n/marketNames';
import { useOpenStock } from '../../navigation/useOpenStock';

/** Names the market of a stock outside the US, because a ticker is unique only within its market. */
export function TickerChip({ symbol }: { symbol: string }): ReactNode {
  const { t } = useTranslation();
  const openStock = useOpenStock();
  const ticker = getTicker(symbol);
  const marketLabel = getMarketLabel(symbol);
  const isUsStock = marketLabel === 'US';

  return (
    <Pressable
      role="button"
      aria-label={t('news.openStock', { ticker: isUsStock ? ticker : `${ticker} ${marketLabel}` })}
      onPress={() => openStock(symbol)}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View className="min-w-[68px] flex-row items-center justify-center gap-1 rounded-full border border-border bg-surfaceRaised px-3 py-1.5">
        <AppText variant="monoSmall">{ticker}</AppText>
        {!isUsStock && (
          <AppText variant="badge" color="textTertiary">
            {marketLabel}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}
