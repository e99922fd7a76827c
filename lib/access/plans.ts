import type { PlanId } from '@/constants/enums';
import { raceStoreTimeout, STORE_TIMEOUT_MS } from '@/lib/access/storeTimeout';
import type { Workspace } from '@/lib/workspace';
import type { Plan } from '@/platform/billing';

const PLAN_ORDER: readonly PlanId[] = ['yearly', 'monthly'];

/** The store's plans, yearly first. Rejects if the store is unreachable, slow or offers none. */
export async function loadPlans({ services }: Workspace): Promise<[Plan, ...Plan[]]> {
  const plans = await raceStoreTimeout(services.billing.getPlans());
  if (plans === 'timedOut') throw new Error(`getPlans exceeded timeoutMs=${STORE_TIMEOUT_MS}`);
  const [firstPlan, ...otherPlans] = PLAN_ORDER.flatMap(
    (planId) => plans.find((plan) => plan.id === planId) ?? [],
  );
  if (!firstPlan) throw new Error('getPlans returned no plan');
  return [firstPlan, ...otherPlans];
}
