import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { ApiResponse, MoverKind } from '../../api/types';
import { AppText } from '../../components/AppText';
import { DataAge } from '../../components/DataAge';
import { Icon } from '../../components/Icon';
import { useExplanation } from '../../components/useExplanation';
import { formatNumberInput } from '../../domain/numberInput';
import { formatTimestamp } from '../../format/date';
import { formatCompactUsd } from '../../format/number';
import { getCountryName } from '../../i18n/marketNames';
import { useLanguage } from '../../stores/settingsStore';
import type { MoversFilter } from './useMoversFilter';

interface MoversToolbarProps {
  kind: MoverKind;
  filter: MoversFilter;
  movers: ApiResponse<'/movers'> | undefined;
}

function useFilterSummary({ country, maxPrice, minDollarVolume }: MoversFilter): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const parts = [
    country === null ? t('movers.filter.allCountries') : getCountryName(country, t),
    t('movers.filter.priceSummary', { price: formatNumberInput(maxPrice, 'decimal') }),
    minDollarVolume > 0 &&
      t('movers.filter.volumeSummary', { amount: formatCompactUsd(minDollarVolume, language) }),
  ];
  return parts.filter(Boolean).join(' · ');
}

/** The filter button, the age of the data, and the explanation of the current list. */
export function MoversToolbar({ kind, filter, movers }: MoversToolbarProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const filterSummary = useFilterSummary(filter);
  const explanation = useExplanation();
  const mentionsFetchedAt = movers?.mentionsFetchedAt ?? null;

  return (
    <View className="border-b border-border px-4">
      <View className="flex-row items-center gap-1">
        <Pressable
          role="button"
          aria-label={`${t('movers.filter.edit')}, ${filterSummary}`}
          onPress={() => navigation.navigate('MoversFilter')}
          className="min-h-11 flex-1 flex-row items-center gap-1 active:opacity-60"
        >
          <AppText variant="link" color="highlight" numberOfLines={2} className="shrink">
            {filterSummary}
          </AppText>
          <Icon icon={ChevronDown} size={14} color="highlight" />
        </Pressable>
        <DataAge quotes={movers?.items ?? []} className="max-w-[55%] text-right" />
        {explanation.infoButton && <View className="-mx-3">{explanation.infoButton}</View>}
      </View>
      {explanation.isVisible && (
        <AppText variant="caption" color="textSecondary" className="pb-2.5">
          {t(`movers.explanations.${kind}`)}
        </AppText>
      )}
      {mentionsFetchedAt !== null && (
        <AppText variant="caption" color="textTertiary" className="pb-2.5">
          {t('movers.mentionsAge', {
            time: formatTimestamp(new Date(mentionsFetchedAt), language),
          })}
        </AppText>
      )}
    </View>
  );
}
