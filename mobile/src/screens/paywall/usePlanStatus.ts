import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useCurrentTime } from '../../components/useCurrentTime';
import { getRemainingFreeCount } from '../../domain/analysisQuota';
import { getActivePlan, type Entitlement } from '../../domain/entitlement';
import { formatDate, getLocalDate } from '../../format/date';
import { entitlementStore } from '../../stores/entitlementStore';
import { useLanguage } from '../../stores/settingsStore';
import { usageStore } from '../../stores/usageStore';

interface PlanStatus {
  activePlan: Entitlement['plan'];
  /** The plan's name, with the last day of a weekly plan. */
  planLabel: string;
  remainingFreeCount: number;
  isQuotaExhausted: boolean;
}

/** Follows the clock, so it changes at local midnight and when a weekly plan expires. */
export function usePlanStatus(): PlanStatus {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useCurrentTime();
  const entitlement = useStore(entitlementStore);
  const remainingFreeCount = getRemainingFreeCount(useStore(usageStore), getLocalDate(now));
  const activePlan = getActivePlan(entitlement, now);
  const planLabel =
    activePlan === 'weekly' && entitlement.expiresAt !== null
      ? t('paywall.weeklyUntil', {
          date: formatDate(getLocalDate(new Date(entitlement.expiresAt)), language),
        })
      : t(`paywall.planNames.${activePlan}`);

  return {
    activePlan,
    planLabel,
    remainingFreeCount,
    isQuotaExhausted: activePlan === 'none' && remainingFreeCount === 0,
  };
}
