import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModalScreenProps } from '@/app/navigation/routes';
import { ProcedureForm } from '@/components/procedures/ProcedureForm';
import { DeletedRecordState } from '@/components/ui/DeletedRecordState';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { QueryView } from '@/components/ui/QueryView';
import { useCatalog } from '@/hooks/useProcedures';

export function ProcedureEditScreen({
  navigation,
  route,
}: ModalScreenProps<'ProcedureEdit'>): ReactElement {
  const { t } = useTranslation();
  const { procedureId, initialName } = route.params;
  const catalogQuery = useCatalog();
  const catalog = catalogQuery.data;
  const isNew = procedureId === undefined;

  if (catalog) {
    const procedure = [...catalog.active, ...catalog.archived].find(({ id }) => id === procedureId);
    if (isNew || procedure) {
      return (
        <ProcedureForm catalog={catalog} procedure={procedure ?? null} initialName={initialName} />
      );
    }
  }
  return (
    <ModalScreen
      title={t(isNew ? 'procedures.newTitle' : 'procedures.editTitle')}
      onClose={navigation.goBack}
    >
      <QueryView query={catalogQuery}>
        {() => <DeletedRecordState title={t('errors.recordMissing')} />}
      </QueryView>
    </ModalScreen>
  );
}
