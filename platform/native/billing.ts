import { requireOptionalNativeModule } from 'expo';
import * as v from 'valibot';

import { PLAN_IDS } from '@/constants/enums';
import type { Billing } from '@/platform/billing';

/** docs/release.md specifies this module. */
interface StoreBillingModule {
  getPlans: () => Promise<unknown>;
  purchase: (plan: string) => Promise<unknown>;
  restore: () => Promise<unknown>;
  getEntitlement: () => Promise<unknown>;
}

// A malformed reply rejects like an unreachable store, so it neither grants nor revokes access.
const PlansSchema = v.array(
  v.object({ id: v.picklist(PLAN_IDS), formattedPrice: v.pipe(v.string(), v.nonEmpty()) }),
);
const EntitlementSchema = v.object({
  active: v.boolean(),
  plan: v.nullish(v.picklist(PLAN_IDS), null),
  expiresAt: v.nullish(v.pipe(v.string(), v.isoTimestamp()), null),
});
const PurchaseResultSchema = v.union([
  v.object({
    outcome: v.literal('purchased'),
    entitlement: v.object({ ...EntitlementSchema.entries, active: v.literal(true) }),
  }),
  v.object({ outcome: v.literal('cancelled') }),
  v.object({ outcome: v.literal('refused') }),
]);

function requireStoreModule(): StoreBillingModule {
  const storeModule = requireOptionalNativeModule<StoreBillingModule>('StoreBilling');
  if (!storeModule) throw new Error('The native module StoreBilling is not in this build');
  return storeModule;
}

export const billing: Billing = {
  getPlans: async () => v.parse(PlansSchema, await requireStoreModule().getPlans()),
  purchase: async (plan) =>
    v.parse(PurchaseResultSchema, await requireStoreModule().purchase(plan)),
  restore: async () => v.parse(EntitlementSchema, await requireStoreModule().restore()),
  getEntitlement: async () =>
    v.parse(EntitlementSchema, await requireStoreModule().getEntitlement()),
};
