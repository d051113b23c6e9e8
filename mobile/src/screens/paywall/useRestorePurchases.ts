import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getActivePlan } from '../../domain/entitlement';
import { useServices } from '../../services/ServicesContext';
import { entitlementStore } from '../../stores/entitlementStore';
import { showToast } from '../../stores/toastStore';

/** Returns the label and handler of a control that restores purchases and reports the outcome. */
export function useRestorePurchases(): { label: string; onPress: () => void } {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: () => billing.restore(),
    networkMode: 'always',
    onSuccess: (entitlement) => {
      entitlementStore.update(entitlement);
      const hasPlan = getActivePlan(entitlement, new Date()) !== 'none';
      showToast({ message: t(hasPlan ? 'paywall.restore.done' : 'paywall.restore.empty') });
    },
    onError: () => showToast({ message: t('paywall.restore.failed') }),
  });

  return {
    label: t(isPending ? 'paywall.restore.pending' : 'paywall.restore.action'),
    onPress: () => {
      if (!isPending) {
        mutate();
      }
    },
  };
}
