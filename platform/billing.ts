import type { PlanId } from '@/constants/enums';

export interface Plan {
  id: PlanId;
  /** Formatted by the store, with its currency. */
  formattedPrice: string;
}

export interface Entitlement {
  active: boolean;
  plan: PlanId | null;
  /** ISO 8601 UTC instant. */
  expiresAt: string | null;
}

type PurchaseResult =
  | { outcome: 'purchased'; entitlement: Entitlement }
  | { outcome: 'cancelled' }
  | { outcome: 'refused' };

/** Every call rejects when the store is unreachable. */
export interface Billing {
  getPlans: () => Promise<Plan[]>;
  purchase: (plan: PlanId) => Promise<PurchaseResult>;
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
}
