import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProcedureRow } from '@/components/procedures/ProcedureRow';
import { IconBox } from '@/components/ui/IconButton';
import { Menu, type MenuAction } from '@/components/ui/Menu';
import type { ProcedureActions } from '@/hooks/useProcedureActions';
import type { Procedure } from '@/lib/database/schema';

interface EditableProcedureRowProps {
  procedure: Procedure;
  actions: ProcedureActions;
}

function ProcedureMenu({ procedure, actions }: EditableProcedureRowProps): ReactElement {
  const { t } = useTranslation();
  const archiveAction: MenuAction = procedure.archived
    ? { title: t('procedures.unarchive'), onSelect: () => actions.unarchiveWithUndo(procedure) }
    : { title: t('procedures.archive'), onSelect: () => actions.archiveWithUndo(procedure) };
  return (
    <Menu
      accessibilityLabel={t('procedures.actionsFor', { name: procedure.name })}
      actions={[
        { title: t('common.edit'), onSelect: () => actions.openEditForm(procedure) },
        archiveAction,
        {
          title: t('common.delete'),
          isDestructive: true,
          onSelect: () => actions.requestDeletion(procedure),
        },
      ]}
    >
      <IconBox icon="dots-vertical" color="textSecondary" />
    </Menu>
  );
}

/** A row that opens the edit form, with the procedure's menu at its trailing edge. */
export function EditableProcedureRow({
  procedure,
  actions,
}: EditableProcedureRowProps): ReactElement {
  return (
    <ProcedureRow
      procedure={procedure}
      onPress={actions.openEditForm}
      trailing={<ProcedureMenu procedure={procedure} actions={actions} />}
    />
  );
}
