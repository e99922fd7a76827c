import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useWorkspaceQuery } from '@/hooks/useWorkspaceQuery';
import { loadBackupStatus, type BackupStatus } from '@/lib/backup/backupStatus';
import { createBackup, type Backup, type BackupStep } from '@/lib/backup/createBackup';
import { classifyFailure, type Failure } from '@/lib/backup/failures';
import { CHANGE_TOPICS } from '@/lib/workspace';

type BackupState =
  | { status: 'idle' }
  | { status: 'running'; step: BackupStep }
  | { status: 'created'; backup: Backup }
  | { status: 'failed'; failure: Failure };

export function useBackupStatus(): UseQueryResult<BackupStatus> {
  return useWorkspaceQuery({
    queryKey: ['backupStatus'],
    // A write to any records can set `firstChangeSinceBackupAt`.
    topics: CHANGE_TOPICS,
    load: loadBackupStatus,
  });
}

/** The second element starts a backup. */
export function useBackupCreation(): [BackupState, () => void] {
  const workspace = useWorkspace();
  const [state, setState] = useState<BackupState>({ status: 'idle' });

  function startBackup(): void {
    setState({ status: 'running', step: 'collecting' });
    createBackup(workspace, (step) => setState({ status: 'running', step })).then(
      (backup) => setState({ status: 'created', backup }),
      (error: unknown) => setState({ status: 'failed', failure: classifyFailure(error) }),
    );
  }

  return [state, startBackup];
}
