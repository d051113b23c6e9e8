import { createEmptyEntitlement, type Entitlement, type PaidPlan } from '../domain/entitlement';

export interface PlanOffer {
  plan: PaidPlan;
  /** Formatted by the app store in the buyer's currency. */
  priceLabel: string;
}

export class PurchaseCancelledError extends Error {
  override readonly name = 'PurchaseCancelledError';
}

/** Every method rejects when the app store fails. */
export interface Billing {
  getPlans(): Promise<PlanOffer[]>;
  /** Rejects with `PurchaseCancelledError` when the buyer closes the payment sheet. */
  buy(plan: PaidPlan): Promise<Entitlement>;
  /** Returns what the store account owns, including purchases of an earlier installation. */
  restore(): Promise<Entitlement>;
  /** Returns what this installation holds, without prompting the user. */
  current(): Promise<Entitlement>;
}

function resolveEmptyEntitlement(): Promise<Entitlement> {
  return Promise.resolve(createEmptyEntitlement(new Date()));
}

/** Offers no plan and grants nothing, because the app includes no billing library. */
export const unavailableBilling: Billing = {
  getPlans: () => Promise.resolve([]),
  buy: (plan) => Promise.reject(new Error(`plan (${plan}) is not offered`)),
  restore: resolveEmptyEntitlement,
  current: resolveEmptyEntitlement,
};
