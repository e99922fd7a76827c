import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ModalScreenProps } from '@/app/navigation/routes';
import { ProcedureRow } from '@/components/procedures/ProcedureRow';
import { ProcedureSearch } from '@/components/procedures/ProcedureSearch';
import { IconButton } from '@/components/ui/IconButton';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { QueryView } from '@/components/ui/QueryView';
import { SPACING } from '@/constants/tokens';
import { useProcedureActions } from '@/hooks/useProcedureActions';
import { useCatalog } from '@/hooks/useProcedures';
import type { Procedure } from '@/lib/database/schema';

export function ProcedurePickerScreen({
  navigation,
}: ModalScreenProps<'ProcedurePicker'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const catalogQuery = useCatalog();
  const { openNewForm } = useProcedureActions();

  function pickProcedure({ id }: Procedure): void {
    navigation.popTo('VisitEdit', { pickedProcedureId: id }, { merge: true });
  }

  return (
    <ModalScreen
      title={t('procedures.pickerTitle')}
      onClose={navigation.goBack}
      headerAction={
        <IconButton
          icon="plus"
          accessibilityLabel={t('procedures.add')}
          onPress={() => openNewForm()}
        />
      }
    >
      <QueryView query={catalogQuery}>
        {({ active }) => (
          <ProcedureSearch
            procedures={active}
            bottomPadding={insets.bottom + SPACING.lg}
            onAdd={openNewForm}
            renderRow={(procedure) => (
              <ProcedureRow procedure={procedure} onPress={pickProcedure} />
            )}
          />
        )}
      </QueryView>
    </ModalScreen>
  );
}
