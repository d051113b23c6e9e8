import { createEmptyEntitlement, entitlementSchema } from '../domain/entitlement';
import { createValueStore } from './persistence/createValueStore';

/** The last answer of `Billing`, so that a plan works while the app store is unreachable. */
export const entitlementStore = createValueStore(
  { name: 'entitlement', version: 1, schema: entitlementSchema },
  () => createEmptyEntitlement(new Date()),
);
