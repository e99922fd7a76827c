import type { PlanId } from '@/constants/enums';
import { isEntitled } from '@/lib/access/access';
import { entitlementCache } from '@/lib/database/schema';
import { writeUnrestricted } from '@/lib/database/writes';
import type { Workspace } from '@/lib/workspace';
import type { Entitlement } from '@/platform/billing';

// A store call that rejects is the outcome `unreachable` and leaves the cache unchanged.
// These functions reject only when the cache cannot be written.

export type PurchaseOutcome = 'subscribed' | 'cancelled' | 'refused' | 'unreachable';
export type RestoreOutcome = 'subscribed' | 'nothingToRestore' | 'unreachable';

// Replies can arrive out of order, and the device's clock cannot order them: it can be set back.
let lastSequenceNumber = 0;
const cachedSequenceNumbers = new WeakMap<Workspace, number>();

function takeSequenceNumber(): number {
  lastSequenceNumber += 1;
  return lastSequenceNumber;
}

/** Does nothing if the cache already holds a reply with a later `sequenceNumber`. */
async function cacheEntitlement(
  workspace: Workspace,
  { active, plan, expiresAt }: Entitlement,
  sequenceNumber: number,
): Promise<void> {
  if (sequenceNumber < (cachedSequenceNumbers.get(workspace) ?? 0)) return;
  cachedSequenceNumbers.set(workspace, sequenceNumber);
  const lastCheckedAt = workspace.services.clock.getNow().toISOString();
  await writeUnrestricted(workspace, { topics: ['access'] }, async (transaction) => {
    await transaction.update(entitlementCache).set({ active, plan, expiresAt, lastCheckedAt });
  });
}

/** A check is numbered when it starts, so anything that the store reports later supersedes it. */
export async function checkEntitlement(workspace: Workspace): Promise<'checked' | 'unreachable'> {
  const sequenceNumber = takeSequenceNumber();
  const [reply] = await Promise.allSettled([workspace.services.billing.getEntitlement()]);
  if (reply.status === 'rejected') return 'unreachable';
  await cacheEntitlement(workspace, reply.value, sequenceNumber);
  return 'checked';
}

/**
 * A purchase is numbered when it completes. The store's sheet suspends and resumes the app, which
 * starts a check whose reply can predate the purchase.
 */
export async function purchasePlan(workspace: Workspace, plan: PlanId): Promise<PurchaseOutcome> {
  const [reply] = await Promise.allSettled([workspace.services.billing.purchase(plan)]);
  if (reply.status === 'rejected') return 'unreachable';
  if (reply.value.outcome !== 'purchased') return reply.value.outcome;
  await cacheEntitlement(workspace, reply.value.entitlement, takeSequenceNumber());
  return 'subscribed';
}

/** Numbered like a purchase. It only ever grants access: revoking is left to the checks. */
export async function restorePurchases(workspace: Workspace): Promise<RestoreOutcome> {
  const { billing, clock } = workspace.services;
  const [reply] = await Promise.allSettled([billing.restore()]);
  if (reply.status === 'rejected') return 'unreachable';
  if (!isEntitled(reply.value, clock.getNow())) return 'nothingToRestore';
  await cacheEntitlement(workspace, reply.value, takeSequenceNumber());
  return 'subscribed';
}
