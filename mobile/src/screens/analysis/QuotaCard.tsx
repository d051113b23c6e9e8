import { useNavigation } from '@react-navigation/native';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { MenuRow } from '../../components/MenuRow';
import { RowGroup } from '../../components/RowGroup';
import { TextButton } from '../../components/TextButton';
import { FREE_ANALYSES_PER_DAY } from '../../domain/analysisQuota';
import { usePlanStatus } from '../paywall/usePlanStatus';

function QuotaMeter({ remainingCount }: { remainingCount: number }): ReactNode {
  return (
    <View aria-hidden className="w-28 flex-row gap-1">
      {Array.from({ length: FREE_ANALYSES_PER_DAY }, (_, index) => (
        <View
          key={index}
          className={`h-1.5 flex-1 rounded-full ${index < remainingCount ? 'bg-highlight' : 'bg-borderStrong'}`}
        />
      ))}
    </View>
  );
}

export function QuotaCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activePlan, planLabel, remainingFreeCount } = usePlanStatus();
  const openPaywall = (): void => navigation.navigate('Paywall');

  return (
    <RowGroup>
      {activePlan === 'none' ? (
        <View className="flex-row items-center gap-3 py-2">
          <View className="flex-1 gap-1.5 py-1">
            <AppText variant="strong">
              {t('analysis.quota.remaining', { count: remainingFreeCount })}
            </AppText>
            <QuotaMeter remainingCount={remainingFreeCount} />
          </View>
          <TextButton label={t('analysis.quota.seePlans')} onPress={openPaywall} />
        </View>
      ) : (
        <MenuRow
          icon={InfinityIcon}
          label={t('analysis.quota.unlimited')}
          description={planLabel}
          onPress={openPaywall}
        />
      )}
    </RowGroup>
  );
}
