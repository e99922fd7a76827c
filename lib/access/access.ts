import type { PlanId } from '@/constants/enums';
import { ENTITLEMENT_GRACE_DAYS, TRIAL_CLIENT_LIMIT, TRIAL_DAYS } from '@/constants/limits';
import type { Orm } from '@/lib/database/database';
import { clients, deviceState, entitlementCache, settings } from '@/lib/database/schema';
import type { Workspace } from '@/lib/workspace';
import type { Entitlement } from '@/platform/billing';
import { MS_PER_DAY } from '@/utils/localDate';

export type Access =
  | { mode: 'trial'; remainingDays: number }
  | { mode: 'full'; plan: PlanId | null; expiresAt: string | null }
  | { mode: 'readOnly' };

export type DenialReason = 'readOnly' | 'clientLimit';

export interface AccessState {
  trialStartedAt: string;
  latestSeenAt: string;
  entitlement: Entitlement;
}

export class AccessDeniedError extends Error {
  constructor(readonly reason: DenialReason) {
    super(`Write denied: reason=${reason}`);
    this.name = 'AccessDeniedError';
  }
}

export function isEntitled({ active, expiresAt }: Entitlement, now: Date): boolean {
  if (!active || expiresAt === null) return active;
  return now.getTime() < Date.parse(expiresAt) + ENTITLEMENT_GRACE_DAYS * MS_PER_DAY;
}

export function evaluateAccess(state: AccessState, now: Date): Access {
  const { entitlement } = state;
  if (isEntitled(entitlement, now)) {
    return { mode: 'full', plan: entitlement.plan, expiresAt: entitlement.expiresAt };
  }
  const trialNowMs = Math.max(now.getTime(), Date.parse(state.latestSeenAt));
  const remainingMs = Date.parse(state.trialStartedAt) + TRIAL_DAYS * MS_PER_DAY - trialNowMs;
  if (remainingMs <= 0) return { mode: 'readOnly' };
  return { mode: 'trial', remainingDays: Math.ceil(remainingMs / MS_PER_DAY) };
}

export function exceedsTrialLimit(clientCount: number, addedClientCount: number): boolean {
  return addedClientCount > 0 && clientCount + addedClientCount > TRIAL_CLIENT_LIMIT;
}

export async function loadAccessState(orm: Orm): Promise<AccessState> {
  const [state] = await orm
    .select({
      trialStartedAt: settings.trialStartedAt,
      latestSeenAt: deviceState.latestSeenAt,
      entitlement: {
        active: entitlementCache.active,
        plan: entitlementCache.plan,
        expiresAt: entitlementCache.expiresAt,
      },
    })
    .from(settings)
    .crossJoin(deviceState)
    .crossJoin(entitlementCache);
  if (!state) throw new Error('settings, device_state or entitlement_cache has no row');
  return state;
}

export async function loadAccess(orm: Orm, now: Date): Promise<Access> {
  return evaluateAccess(await loadAccessState(orm), now);
}

/** Throws the `AccessDeniedError` that a write adding `addedClientCount` clients would throw. */
export async function assertWriteAccess(workspace: Workspace, addedClientCount = 0): Promise<void> {
  const { orm } = workspace.database;
  const access = await loadAccess(orm, workspace.services.clock.getNow());
  if (access.mode === 'readOnly') throw new AccessDeniedError('readOnly');
  if (access.mode === 'trial' && exceedsTrialLimit(await orm.$count(clients), addedClientCount)) {
    throw new AccessDeniedError('clientLimit');
  }
}
