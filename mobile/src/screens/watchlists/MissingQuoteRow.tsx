import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ChangePill } from '../../components/ChangePill';
import { getTicker } from '../../domain/symbol';
import { getMarketLabel } from '../../i18n/marketNames';
import { RemovableRow, type RowIdentity } from './RemovableRow';

interface MissingQuoteRowProps extends RowIdentity {
  reason: 'loading' | 'notLoaded' | 'unavailable';
}

export const MissingQuoteRow = memo(function MissingQuoteRow({
  reason,
  ...identity
}: MissingQuoteRowProps): ReactNode {
  const { t } = useTranslation();
  const ticker = getTicker(identity.symbol);
  const marketLabel = getMarketLabel(identity.symbol);
  const message = t(`watchlists.missingQuote.${reason}`);

  return (
    <RemovableRow {...identity} label={`${ticker}, ${marketLabel}, ${message}`}>
      <View className="flex-row items-center gap-2.5">
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-1.5">
            <AppText variant="mono">{ticker}</AppText>
            <Badge label={marketLabel} />
          </View>
          <AppText variant="caption" color={reason === 'unavailable' ? 'warning' : 'textTertiary'}>
            {message}
          </AppText>
        </View>
        <ChangePill changePct={null} />
      </View>
    </RemovableRow>
  );
});
