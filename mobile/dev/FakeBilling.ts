import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  createEmptyEntitlement,
  entitlementSchema,
  type Entitlement,
  type PaidPlan,
} from '../src/domain/entitlement';
import { parseJson } from '../src/domain/parseJson';
import { PurchaseCancelledError, type Billing, type PlanOffer } from '../src/services/billing';
import type { Services } from '../src/services/Services';

const RECEIPT_KEY = 'fakeBilling/receipt';
const WEEK_MS = 7 * 24 * 60 * 60_000;

const PLAN_OFFERS: PlanOffer[] = [
  { plan: 'weekly', priceLabel: '$4.99' },
  { plan: 'lifetime', priceLabel: '$59.99' },
];

function createMemoryStorage(): Pick<Storage, 'getItem' | 'setItem'> {
  const items = new Map<string, string>();
  return { getItem: (key) => items.get(key) ?? null, setItem: (key, text) => items.set(key, text) };
}

function parseReceipt(receipt: string | null): Entitlement {
  return parseJson(receipt ?? '', entitlementSchema) ?? createEmptyEntitlement(new Date());
}

/**
 * Sells both plans without payment. Like an app store, it keeps a receipt in the installation,
 * which a reinstall or "Clear all data" removes, and a copy in the account, which `restore` reads.
 */
export class FakeBilling implements Billing {
  constructor(
    private readonly requestConfirmation: Services['requestConfirmation'],
    private readonly account = createMemoryStorage(),
  ) {}

  getPlans(): Promise<PlanOffer[]> {
    return Promise.resolve(PLAN_OFFERS);
  }

  async buy(plan: PaidPlan): Promise<Entitlement> {
    const isConfirmed = await this.requestConfirmation({
      title: 'Sandbox purchase',
      message: `Buy the ${plan} plan? You will not be charged.`,
      confirmLabel: 'Buy',
    });
    if (!isConfirmed) {
      throw new PurchaseCancelledError();
    }
    const entitlement: Entitlement = {
      plan,
      expiresAt: plan === 'weekly' ? new Date(Date.now() + WEEK_MS).toISOString() : null,
      verifiedAt: new Date().toISOString(),
    };
    this.account.setItem(RECEIPT_KEY, JSON.stringify(entitlement));
    return this.restore();
  }

  async restore(): Promise<Entitlement> {
    const receipt = this.account.getItem(RECEIPT_KEY);
    if (receipt !== null) {
      await AsyncStorage.setItem(RECEIPT_KEY, receipt);
    }
    return parseReceipt(receipt);
  }

  async current(): Promise<Entitlement> {
    const receipt = await AsyncStorage.getItem(RECEIPT_KEY);
    // An account in memory is empty after a restart.
    if (receipt !== null) {
      this.account.setItem(RECEIPT_KEY, receipt);
    }
    return parseReceipt(receipt);
  }
}
