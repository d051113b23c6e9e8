import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components/MenuRow';
import { RowGroup } from '../../components/RowGroup';
import { usePlanStatus } from './usePlanStatus';
import { useRestorePurchases } from './useRestorePurchases';

/** The rows of Settings that show the plan and restore purchases. */
export function PlanRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activePlan } = usePlanStatus();
  const restoreControl = useRestorePurchases();

  return (
    <RowGroup>
      <MenuRow
        icon={ScanSearch}
        label={t('paywall.plan')}
        value={t(`paywall.planNames.${activePlan}`)}
        onPress={() => navigation.navigate('Paywall')}
      />
      <MenuRow icon={RotateCcw} trailingIcon={null} {...restoreControl} />
    </RowGroup>
  );
}
