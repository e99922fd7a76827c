import { createContext } from 'react';

import { useRequiredContext } from '@/contexts/useRequiredContext';

type EnterRecovery = (error: unknown) => void;

export const RecoveryContext = createContext<EnterRecovery | null>(null);

/** Returns a function that closes the open database and shows the recovery screen for `error`. */
export function useEnterRecovery(): EnterRecovery {
  return useRequiredContext(RecoveryContext, 'RecoveryContext');
}
