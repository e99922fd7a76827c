import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { classifyFailure, type Failure } from '@/lib/backup/failures';
import type { RestoreImpact } from '@/lib/backup/restoreBackup';
import {
  discardStagedBackup,
  stageBackup,
  type StagedBackup,
  type StagingStep,
} from '@/lib/backup/stageBackup';

export type RestoreState =
  | { status: 'idle' }
  | { status: 'checking'; step: StagingStep }
  | { status: 'confirming'; staged: StagedBackup; impact: RestoreImpact }
  | { status: 'restoring' }
  | { status: 'restored'; staged: StagedBackup }
  | { status: 'failed'; failure: Failure };

/** What differs between an open workspace and the recovery screen. */
interface RestoreTarget {
  loadImpact: (staged: StagedBackup) => Promise<RestoreImpact>;
  /** Discards `staged` in any case. */
  restore: (staged: StagedBackup) => Promise<void>;
}

interface RestoreFlow {
  state: RestoreState;
  pickFile: () => void;
  confirmRestore: () => void;
  /** Returns to `idle`, abandoning a check or a confirmation. Unmounting does the same. */
  cancelRestore: () => void;
}

/** One picked file. An attempt that is no longer the current one has been abandoned. */
interface Attempt {
  /** Set while the attempt owns the staged files. */
  staged?: StagedBackup;
}

export function useRestoreFlow({ loadImpact, restore }: RestoreTarget): RestoreFlow {
  const services = useServices();
  const [state, setState] = useState<RestoreState>({ status: 'idle' });
  const attemptRef = useRef<Attempt | null>(null);

  useEffect(
    () => () => {
      const staged = attemptRef.current?.staged;
      attemptRef.current = null;
      if (staged) void discardStagedBackup(services, staged);
    },
    [services],
  );

  function endAttempt(nextState: RestoreState): void {
    const staged = attemptRef.current?.staged;
    attemptRef.current = null;
    if (staged) void discardStagedBackup(services, staged);
    setState(nextState);
  }

  async function runAttempt(attempt: Attempt): Promise<void> {
    const isCurrent = (): boolean => attemptRef.current === attempt;
    const document = await services.documentPicker.pickDocument();
    if (document === null) return endAttempt(state);

    const staged = await stageBackup(services, document, (step) => {
      if (isCurrent()) setState({ status: 'checking', step });
    });
    if (!isCurrent()) return discardStagedBackup(services, staged);

    attempt.staged = staged;
    const impact = await loadImpact(staged);
    if (isCurrent()) setState({ status: 'confirming', staged, impact });
  }

  function pickFile(): void {
    // The picker rejects a second request while it is open.
    if (attemptRef.current !== null) return;
    const attempt: Attempt = {};
    attemptRef.current = attempt;
    runAttempt(attempt).catch((error: unknown) => {
      if (attemptRef.current !== attempt) return;
      endAttempt({ status: 'failed', failure: classifyFailure(error) });
    });
  }

  function confirmRestore(): void {
    const staged = attemptRef.current?.staged;
    if (!staged) return;
    attemptRef.current = null;
    setState({ status: 'restoring' });
    restore(staged).then(
      () => setState({ status: 'restored', staged }),
      (error: unknown) => setState({ status: 'failed', failure: classifyFailure(error) }),
    );
  }

  return { state, pickFile, confirmRestore, cancelRestore: () => endAttempt({ status: 'idle' }) };
}
