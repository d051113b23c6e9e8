import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/useIsOnline';
import { getRemainingFreeCount } from '../../domain/analysisQuota';
import { getActivePlan } from '../../domain/entitlement';
import { getLocalDate } from '../../format/date';
import { countPendingAnalyses } from '../../stores/analysisStore';
import { entitlementStore } from '../../stores/entitlementStore';
import { showToast } from '../../stores/toastStore';
import { usageStore } from '../../stores/usageStore';

function getRemainingCount(now: Date): number {
  return getActivePlan(entitlementStore.getState(), now) === 'none'
    ? getRemainingFreeCount(usageStore.getState(), getLocalDate(now))
    : Infinity;
}

/**
 * Returns a function that says whether an analysis may start now, and tells the user why if not.
 * It reads the stores when called, and counts each pending analysis against the free quota.
 */
export function useAnalysisGate(): () => boolean {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return () => {
    if (!isOnline) {
      showToast({ message: t('analysis.offline') });
      return false;
    }
    const remainingCount = getRemainingCount(new Date());
    if (remainingCount === 0) {
      navigation.navigate('Paywall');
      return false;
    }
    if (countPendingAnalyses() >= remainingCount) {
      showToast({ message: t('analysis.quota.inProgress') });
      return false;
    }
    return true;
  };
}
