import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../format/date';
import { formatCompactNumber } from '../format/number';
import { formatCurrencyPrice } from '../format/price';
import { useLanguage } from '../stores/settingsStore';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { ChangePill } from './ChangePill';
import { Icon } from './Icon';
import type { QuoteRowFields } from './quoteRowFields';

/** The two lines of a quote row: ticker and badge over name, price over volume, and the change. */
export function QuoteSummary(fields: QuoteRowFields): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <View className="flex-row items-center gap-2.5">
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1.5">
          <AppText variant="mono" className="shrink-0">
            {fields.ticker}
          </AppText>
          <Badge label={fields.badge} />
          {fields.hasRiskMark && <Icon icon={TriangleAlert} size={14} color="warning" />}
          <AppText variant="mono" className="ml-auto">
            {formatCurrencyPrice(fields.price, fields.currency)}
          </AppText>
        </View>
        <View className="flex-row items-center gap-1.5">
          {fields.isNew && (
            <AppText variant="badge" color="highlight">
              {t('quote.new')}
            </AppText>
          )}
          <AppText variant="caption" color="textTertiary" numberOfLines={1} className="flex-1">
            {fields.name}
          </AppText>
          {fields.oldDate !== null && (
            <AppText variant="caption" color={fields.isStale ? 'warning' : 'textSecondary'}>
              {formatDate(fields.oldDate, language)}
            </AppText>
          )}
          <AppText variant="monoCaption" color="textTertiary">
            {formatCompactNumber(fields.volume, language)}
          </AppText>
        </View>
      </View>
      <ChangePill changePct={fields.changePct} />
    </View>
  );
}
