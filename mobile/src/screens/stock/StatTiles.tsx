import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Quote } from '../../api/types';
import { StatTile } from '../../components/StatTile';
import { formatCompactNumber, formatCompactUsd, MISSING_VALUE } from '../../format/number';
import { useLanguage } from '../../stores/settingsStore';

export function StatTiles({ quote }: { quote: Quote }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { volume, marketCap, liquidityGrade } = quote;

  return (
    <View className="flex-row gap-2">
      <StatTile label={t('stock.volume')} value={formatCompactNumber(volume, language)} />
      <StatTile label={t('stock.marketCap')} value={formatCompactUsd(marketCap, language)} />
      <StatTile
        label={t('stock.liquidity')}
        value={liquidityGrade ? t(`stock.liquidityGrades.${liquidityGrade}`) : MISSING_VALUE}
        color={liquidityGrade === 'low' ? 'warning' : 'textPrimary'}
      />
    </View>
  );
}
