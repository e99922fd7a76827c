import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AllergyPanel } from '@/components/clients/AllergyPanel';
import { FormField } from '@/components/forms/FormField';
import { QueryView } from '@/components/ui/QueryView';
import { SelectBox, SelectButton } from '@/components/ui/SelectBox';
import type { VisitControl } from '@/components/visits/visitControl';
import { useClient } from '@/hooks/useClients';
import { useProcedure } from '@/hooks/useProcedures';
import type { Visit } from '@/lib/database/schema';

export function ClientField({
  control,
  isLocked,
}: {
  control: VisitControl;
  isLocked: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clientId = useWatch({ control, name: 'clientId' });
  const clientQuery = useClient(clientId || undefined);
  const clientName = clientQuery.data?.fullName ?? null;
  const label = t('visits.client');
  return (
    <>
      <FormField control={control} name="clientId" label={label}>
        {({ isInvalid }) =>
          isLocked ? (
            <SelectBox valueText={clientName} isLocked />
          ) : (
            <SelectButton
              label={label}
              valueText={clientName}
              placeholder={t('visits.chooseClient')}
              isInvalid={isInvalid}
              onPress={() => navigation.navigate('ClientPicker')}
            />
          )
        }
      </FormField>
      {/* A failed read must not look like a client without allergies. */}
      {clientId !== '' && (
        <QueryView query={clientQuery} isInline>
          {(client) =>
            client && (
              <AllergyPanel
                allergies={client.allergies}
                contraindications={client.contraindications}
                isCompact
              />
            )
          }
        </QueryView>
      )}
    </>
  );
}

export function ProcedureField({
  control,
  visit,
}: {
  control: VisitControl;
  /** Null for a new visit. */
  visit: Visit | null;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const procedureId = useWatch({ control, name: 'procedureId' });
  const procedure = useProcedure(procedureId || undefined).data;
  const name = procedureId === visit?.procedureId ? visit.procedureNameSnapshot : procedure?.name;
  const label = t('visits.procedure');
  return (
    <FormField control={control} name="procedureId" label={label}>
      {({ isInvalid }) => (
        <SelectButton
          label={label}
          valueText={name ?? null}
          placeholder={t('visits.chooseProcedure')}
          isInvalid={isInvalid}
          onPress={() => navigation.navigate('ProcedurePicker')}
        />
      )}
    </FormField>
  );
}
