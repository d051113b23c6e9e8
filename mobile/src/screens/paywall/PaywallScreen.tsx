import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { TextButton } from '../../components/TextButton';
import { FREE_ANALYSES_PER_DAY } from '../../domain/analysisQuota';
import type { RootScreenProps } from '../../navigation/routes';
import { PlanOffers } from './PlanOffers';
import { usePlanStatus } from './usePlanStatus';
import { useRestorePurchases } from './useRestorePurchases';

const BENEFIT_KEYS = ['noLimit', 'checkedLevels', 'noAccount'] as const;
const TERM_KEYS = ['payment', 'capacity', 'advice'] as const;

function PlanBenefits({ isQuotaExhausted }: { isQuotaExhausted: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <AppText role="heading" variant="title">
        {t('paywall.heading')}
      </AppText>
      <AppText color="textSecondary" className="mb-1">
        {t(isQuotaExhausted ? 'paywall.quotaExhausted' : 'paywall.freeQuota', {
          limit: FREE_ANALYSES_PER_DAY,
        })}
      </AppText>
      {BENEFIT_KEYS.map((key) => (
        <View key={key} className="flex-row items-center gap-3">
          <Icon icon={Check} size={18} color="highlight" />
          <AppText className="flex-1">{t(`paywall.benefits.${key}`)}</AppText>
        </View>
      ))}
    </View>
  );
}

export function PaywallScreen({ navigation }: RootScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const { activePlan, planLabel, isQuotaExhausted } = usePlanStatus();
  const restoreControl = useRestorePurchases();

  return (
    <Screen title={t('paywall.title')}>
      <OfflineBanner message={t('paywall.offline')} />
      <ScrollContent>
        {activePlan === 'none' ? (
          <>
            <PlanBenefits isQuotaExhausted={isQuotaExhausted} />
            <PlanOffers />
          </>
        ) : (
          <EmptyState
            icon={CircleCheck}
            title={t('paywall.activeTitle')}
            hint={t('paywall.activeHint', { plan: planLabel })}
            action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
          />
        )}
        <TextButton {...restoreControl} />
        <View className="gap-2">
          <SectionLabel>{t('paywall.terms.title')}</SectionLabel>
          {TERM_KEYS.map((key) => (
            <AppText key={key} variant="caption" color="textTertiary">
              {t(`paywall.terms.${key}`)}
            </AppText>
          ))}
        </View>
      </ScrollContent>
    </Screen>
  );
}
