import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useServices } from '../../services/ServicesContext';
import { PurchaseForm } from './PurchaseForm';

/** Loads the plans that the app store offers, and shows them or says why there are none. */
export function PlanOffers(): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const query = useQuery({
    queryKey: ['planOffers'],
    queryFn: () => billing.getPlans(),
    networkMode: 'offlineFirst',
    retry: false,
    meta: { persistence: 'none' },
  });

  if (query.isPending) {
    return <SkeletonRows rowCount={2} />;
  }
  if (query.data === undefined) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('paywall.loadFailedTitle')}
        hint={t('paywall.loadFailedHint')}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  const [firstOffer] = query.data;
  if (!firstOffer) {
    return (
      <EmptyState
        icon={Store}
        title={t('paywall.unavailableTitle')}
        hint={t('paywall.unavailableHint')}
      />
    );
  }
  return <PurchaseForm offers={query.data} initialOffer={firstOffer} />;
}
