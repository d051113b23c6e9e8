import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MenuRow } from '../../components/MenuRow';
import { RowGroup } from '../../components/RowGroup';
import { RowLabel } from '../../components/RowLabel';
import { SectionLabel } from '../../components/SectionLabel';
import type { MarketCheck } from '../../domain/analysis';
import { formatDate } from '../../format/date';
import { useOpenStock } from '../../navigation/useOpenStock';
import { useLanguage } from '../../stores/settingsStore';

/** Lists the candlestick patterns that the server found in its own bars, and links to the stock. */
export function MarketDataCard({ marketCheck }: { marketCheck: MarketCheck }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const openStock = useOpenStock();
  const { symbol, ticker, candlestickPatterns } = marketCheck;

  return (
    <View className="gap-2 pt-1">
      <SectionLabel>{t('analysis.market.title')}</SectionLabel>
      <RowGroup>
        {candlestickPatterns.map(({ name, date }) => (
          <RowLabel
            key={date}
            label={t(`analysis.candlestickPatterns.${name}`)}
            description={t('analysis.market.dailyCandle', { date: formatDate(date, language) })}
          />
        ))}
        <MenuRow
          color="highlight"
          label={t('analysis.market.openStock', { ticker })}
          onPress={() => openStock(symbol)}
        />
      </RowGroup>
    </View>
  );
}
