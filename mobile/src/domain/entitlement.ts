import { z } from 'zod';

export const entitlementSchema = z.object({
  plan: z.enum(['none', 'weekly', 'lifetime']),
  /** Null unless `plan` is weekly. */
  expiresAt: z.iso.datetime().nullable(),
  verifiedAt: z.iso.datetime(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type PaidPlan = Exclude<Entitlement['plan'], 'none'>;

export function createEmptyEntitlement(now: Date): Entitlement {
  return { plan: 'none', expiresAt: null, verifiedAt: now.toISOString() };
}

/** A weekly plan is `none` from `expiresAt` on. */
export function getActivePlan({ plan, expiresAt }: Entitlement, now: Date): Entitlement['plan'] {
  if (plan !== 'weekly') {
    return plan;
  }
  return expiresAt !== null && Date.parse(expiresAt) > now.getTime() ? 'weekly' : 'none';
}
