import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Billing } from '../../services/billing';
import { useServices } from '../../services/ServicesContext';
import { entitlementStore } from '../../stores/entitlementStore';

async function refreshEntitlement(billing: Billing): Promise<void> {
  const storedEntitlement = entitlementStore.getState();
  try {
    const entitlement = await billing.current();
    // Closing the payment sheet also activates the app; a purchase that ended first is newer.
    if (entitlementStore.getState() === storedEntitlement) {
      entitlementStore.update(entitlement);
    }
  } catch (error) {
    console.warn('Billing.current failed, so the stored entitlement still applies', error);
  }
}

/** Reads renewals and refunds at launch and whenever the app returns to the foreground. */
export function useEntitlementRefresh(): void {
  const { billing } = useServices();
  useEffect(() => {
    void refreshEntitlement(billing);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        void refreshEntitlement(billing);
      }
    });
    return () => subscription.remove();
  }, [billing]);
}
