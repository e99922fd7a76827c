import { StackActions, usePreventRemove, type NavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModalScreenProps } from '@/app/navigation/routes';
import { RestoreFlowView } from '@/components/backup/RestoreFlowView';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useEnterRecovery } from '@/contexts/RecoveryContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useRestoreFlow } from '@/hooks/useRestoreFlow';
import { useScreenAppeared } from '@/hooks/useScreenAppeared';
import { useWriteGuard } from '@/hooks/useWrite';
import { isDatabaseCorruptError } from '@/lib/backup/failures';
import { loadRestoreImpact, restoreBackup } from '@/lib/backup/restoreBackup';

/** The keys of the section stacks that have a screen above their first. */
function listOpenStackKeys(rootState: NavigationState): string[] {
  const sectionRoutes = rootState.routes[0]?.state?.routes ?? [];
  return sectionRoutes.flatMap(({ state }) =>
    state?.key !== undefined && state.routes.length > 1 ? state.key : [],
  );
}

export function RestoreScreen({ navigation }: ModalScreenProps<'Restore'>): ReactElement {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const workspace = useWorkspace();
  const guardWrite = useWriteGuard();
  const enterRecovery = useEnterRecovery();

  /** No transaction can replace the rows of a damaged database; recovery replaces its file. */
  function redirectCorruption(error: unknown): never {
    if (isDatabaseCorruptError(error)) enterRecovery(error);
    throw error;
  }

  /** An open client or visit may not exist in the backup. */
  function closeOpenRecords(): void {
    for (const target of listOpenStackKeys(navigation.getState())) {
      navigation.dispatch({ ...StackActions.popToTop(), target });
    }
  }

  const { state, pickFile, confirmRestore } = useRestoreFlow({
    loadImpact: (staged) => loadRestoreImpact(workspace, staged).catch(redirectCorruption),
    restore: (staged) =>
      restoreBackup(workspace, staged).then(closeOpenRecords, redirectCorruption),
  });
  const isRestoring = state.status === 'restoring';

  useScreenAppeared(pickFile);
  usePreventRemove(isRestoring, () => showMessage({ text: t('backup.keepOpen') }));

  return (
    <ModalScreen title={t('restore.title')} onClose={isRestoring ? undefined : navigation.goBack}>
      <RestoreFlowView
        state={state}
        onPickFile={pickFile}
        onConfirm={() => guardWrite(confirmRestore)}
        onDone={navigation.goBack}
        onBackUpFirst={() => navigation.navigate('Backup')}
      />
    </ModalScreen>
  );
}
