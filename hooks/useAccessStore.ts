import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import type { PlanId } from '@/constants/enums';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import {
  purchasePlan,
  restorePurchases,
  type PurchaseOutcome,
  type RestoreOutcome,
} from '@/lib/access/entitlement';
import { loadPlans } from '@/lib/access/plans';
import { raceStoreTimeout } from '@/lib/access/storeTimeout';
import type { Plan } from '@/platform/billing';

type StoreAction = 'purchase' | 'restore';
export type StoreOutcome = PurchaseOutcome | RestoreOutcome | 'timedOut' | 'saveFailed';

export interface StoreActions {
  pendingAction: StoreAction | null;
  /** Of the latest action. A reply that arrives after the timeout replaces `timedOut`. */
  outcome: StoreOutcome | null;
  purchase: (plan: PlanId) => void;
  restore: () => void;
}

/** Prices are never cached: each Paywall asks the store. */
export function usePlans(): UseQueryResult<[Plan, ...Plan[]]> {
  const workspace = useWorkspace();
  return useQuery({ queryKey: ['plans'], queryFn: () => loadPlans(workspace), gcTime: 0 });
}

/** The timeout only unlocks the controls. The request continues, even after the screen closes. */
export function useStoreActions(): StoreActions {
  const workspace = useWorkspace();
  const [pendingAction, setPendingAction] = useState<StoreAction | null>(null);
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);
  // A ref, because a second tap can arrive before the state that disables the buttons renders.
  const isLockedRef = useRef(false);
  const latestRequestRef = useRef<Promise<StoreOutcome>>(null);

  async function runAction(
    action: StoreAction,
    sendRequest: () => Promise<StoreOutcome>,
  ): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setPendingAction(action);
    setOutcome(null);

    const request = sendRequest().catch((): StoreOutcome => 'saveFailed');
    latestRequestRef.current = request;
    setOutcome(await raceStoreTimeout(request));
    setPendingAction(null);
    isLockedRef.current = false;

    const finalOutcome = await request;
    if (latestRequestRef.current === request) setOutcome(finalOutcome);
  }

  return {
    pendingAction,
    outcome,
    purchase: (plan) => void runAction('purchase', () => purchasePlan(workspace, plan)),
    restore: () => void runAction('restore', () => restorePurchases(workspace)),
  };
}
