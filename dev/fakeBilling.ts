import type { PlanId } from '@/constants/enums';
import type { Billing, Entitlement } from '@/platform/billing';
import type { Clock } from '@/platform/device';
import { MS_PER_DAY } from '@/utils/localDate';

export interface FakeBilling extends Billing {
  /** `cancel` and `refuse` apply to a purchase; `fail` makes every call reject. */
  behavior: 'succeed' | 'cancel' | 'refuse' | 'fail';
  delayMs: number;
  /** What the store account holds. */
  entitlement: Entitlement;
  grantPlan: (plan: PlanId) => void;
}

const PLAN_DAYS: Record<PlanId, number> = { monthly: 30, yearly: 365 };

export function createFakeBilling(clock: Clock): FakeBilling {
  /** The reply is computed before the delay, so a slow reply can be out of date on arrival. */
  async function sendReply<Reply>(createReply: () => Reply): Promise<Reply> {
    const { behavior, delayMs } = billing;
    const reply = behavior === 'fail' ? null : { value: createReply() };
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (reply === null) throw new Error('The store is unreachable: behavior=fail');
    return reply.value;
  }

  const billing: FakeBilling = {
    behavior: 'succeed',
    delayMs: 0,
    entitlement: { active: false, plan: null, expiresAt: null },
    grantPlan(plan) {
      const expiresAt = new Date(clock.getNow().getTime() + PLAN_DAYS[plan] * MS_PER_DAY);
      billing.entitlement = { active: true, plan, expiresAt: expiresAt.toISOString() };
    },
    getPlans: () =>
      sendReply(() => [
        { id: 'yearly', formattedPrice: '€79.99' },
        { id: 'monthly', formattedPrice: '€8.99' },
      ]),
    purchase: (plan) =>
      sendReply(() => {
        if (billing.behavior === 'cancel') return { outcome: 'cancelled' };
        if (billing.behavior === 'refuse') return { outcome: 'refused' };
        billing.grantPlan(plan);
        return { outcome: 'purchased', entitlement: billing.entitlement };
      }),
    restore: () => sendReply(() => billing.entitlement),
    getEntitlement: () => sendReply(() => billing.entitlement),
  };
  return billing;
}
