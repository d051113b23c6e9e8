import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Quote } from '../../api/types';
import { AppText } from '../../components/AppText';
import { RangeTrack } from '../../components/RangeTrack';
import { getYearRange } from '../../domain/yearRange';
import { formatPrice } from '../../format/price';

export function YearRangeRow({ quote }: { quote: Quote }): ReactNode {
  const { t } = useTranslation();
  const range = getYearRange(quote);

  return (
    <View accessible className="flex-row items-center gap-2">
      <AppText variant="caption" color="textTertiary">
        {t('stock.yearRange')}
      </AppText>
      <AppText variant="monoCaption" color="textSecondary">
        {formatPrice(range?.low ?? null)}
      </AppText>
      <RangeTrack position={range?.position ?? null} className="flex-1" />
      <AppText variant="monoCaption" color="textSecondary">
        {formatPrice(range?.high ?? null)}
      </AppText>
    </View>
  );
}
