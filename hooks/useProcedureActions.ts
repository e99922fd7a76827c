import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/contexts/FeedbackContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useWrite, useWriteErrorHandler, useWriteGuard } from '@/hooks/useWrite';
import type { Procedure } from '@/lib/database/schema';
import {
  archiveProcedure,
  deleteProcedure,
  isProcedureInUse,
  unarchiveProcedure,
} from '@/lib/procedures/procedures';

export interface ProcedureActions {
  openNewForm: (initialName?: string) => void;
  openEditForm: (procedure: Procedure) => void;
  archiveWithUndo: (procedure: Procedure) => Promise<void>;
  unarchiveWithUndo: (procedure: Procedure) => Promise<void>;
  /** Asks for confirmation, or offers to archive a procedure that a visit uses. */
  requestDeletion: (procedure: Procedure) => void;
}

/** Each action opens the Paywall in read-only mode. */
export function useProcedureActions(): ProcedureActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { showMessage, showConfirmation } = useFeedback();
  const guardWrite = useWriteGuard();
  const handleWriteError = useWriteErrorHandler();
  const archiveById = useWrite(archiveProcedure);
  const unarchiveById = useWrite(unarchiveProcedure);
  const deleteById = useWrite(deleteProcedure);

  async function archiveWithUndo({ id }: Procedure): Promise<void> {
    if (!(await archiveById(id)).isSaved) return;
    showMessage({
      text: t('procedures.archived'),
      action: { label: t('common.undo'), onPress: () => void unarchiveById(id) },
    });
  }

  async function unarchiveWithUndo({ id }: Procedure): Promise<void> {
    if (!(await unarchiveById(id)).isSaved) return;
    showMessage({
      text: t('procedures.unarchived'),
      action: { label: t('common.undo'), onPress: () => void archiveById(id) },
    });
  }

  async function deleteWithMessage({ id }: Procedure): Promise<void> {
    if ((await deleteById(id)).isSaved) showMessage({ text: t('procedures.deleted') });
  }

  function confirmDeletion(procedure: Procedure): void {
    showConfirmation({
      title: t('procedures.deleteTitle'),
      text: t('procedures.deleteText', { name: procedure.name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => void deleteWithMessage(procedure),
    });
  }

  function explainBlockedDeletion(procedure: Procedure): void {
    const title = t('procedures.inUseTitle');
    const text = t('procedures.inUseText', { name: procedure.name });
    if (procedure.archived) {
      showConfirmation({ title, text, confirmLabel: t('common.ok'), cancelLabel: null });
      return;
    }
    showConfirmation({
      title,
      text: `${text} ${t('procedures.inUseOffer')}`,
      confirmLabel: t('procedures.archive'),
      onConfirm: () => void archiveWithUndo(procedure),
    });
  }

  function showDeletionDialog(procedure: Procedure): void {
    isProcedureInUse(workspace, procedure.id).then(
      (isInUse) => (isInUse ? explainBlockedDeletion(procedure) : confirmDeletion(procedure)),
      handleWriteError,
    );
  }

  return {
    openNewForm: (initialName) =>
      guardWrite(() => navigation.navigate('ProcedureEdit', { initialName })),
    openEditForm: ({ id }) =>
      guardWrite(() => navigation.navigate('ProcedureEdit', { procedureId: id })),
    archiveWithUndo,
    unarchiveWithUndo,
    requestDeletion: (procedure) => guardWrite(() => showDeletionDialog(procedure)),
  };
}
