import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RootStackParams } from '@/app/navigation/routes';
import { FormField } from '@/components/forms/FormField';
import { FormScreen } from '@/components/forms/FormScreen';
import { FormTextField } from '@/components/forms/FormTextField';
import { createSchemaResolver } from '@/components/forms/schemaResolver';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ClientField, ProcedureField } from '@/components/visits/VisitChoiceFields';
import { OverlapNotice, PassedReminderNotice } from '@/components/visits/VisitFormNotices';
import { VisitStartFields } from '@/components/visits/VisitStartFields';
import { REMINDER_OFFSETS_MIN } from '@/constants/enums';
import { useFormats } from '@/contexts/LocaleContext';
import { useProcedure } from '@/hooks/useProcedures';
import { useWrite } from '@/hooks/useWrite';
import type { Visit } from '@/lib/database/schema';
import { buildProcedureInput } from '@/lib/visits/visitInput';
import { createVisit, updateVisit } from '@/lib/visits/visits';
import { visitSchema, type VisitInput, type VisitValues } from '@/lib/visits/visitSchema';
import type { Workspace } from '@/lib/workspace';

export type SavedVisit = Pick<Visit, 'id' | 'startAt'>;

interface VisitFormProps {
  /** Null for a new visit. */
  visit: Visit | null;
  initialInput: VisitInput;
  params: RootStackParams['VisitEdit'];
  onSaved: (savedVisit: SavedVisit) => void;
}

const AS_USER_INPUT = { shouldDirty: true, shouldValidate: true };

export function VisitForm({ visit, initialInput, params, onSaved }: VisitFormProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const form = useForm({
    defaultValues: initialInput,
    resolver: createSchemaResolver(visitSchema),
  });
  const { control, getValues, setValue } = form;
  const { pickedClientId, pickedProcedureId } = params;
  const pickedProcedureQuery = useProcedure(pickedProcedureId);
  const pickedProcedure = pickedProcedureQuery.data;
  const status = visit?.status ?? 'planned';

  useEffect(() => {
    if (pickedClientId !== undefined) setValue('clientId', pickedClientId, AS_USER_INPUT);
  }, [pickedClientId, setValue]);

  useEffect(() => {
    // Picking the same procedure again keeps the duration and price of this visit.
    if (!pickedProcedure || pickedProcedure.id === getValues('procedureId')) return;
    const { procedureId, duration, price } = buildProcedureInput(pickedProcedure, formats);
    setValue('procedureId', procedureId, AS_USER_INPUT);
    setValue('duration', duration, AS_USER_INPUT);
    setValue('price', price, AS_USER_INPUT);
  }, [pickedProcedure, formats, getValues, setValue]);

  async function writeVisit(workspace: Workspace, values: VisitValues): Promise<SavedVisit> {
    if (visit) await updateVisit(workspace, visit.id, values);
    const id = visit?.id ?? (await createVisit(workspace, values));
    return { id, startAt: values.startAt };
  }
  const saveVisit = useWrite(writeVisit);

  return (
    <FormScreen
      form={form}
      title={t(visit ? 'visits.editTitle' : 'visits.newTitle')}
      saveLabel={t('visits.save')}
      onSave={saveVisit}
      onSaved={onSaved}
    >
      <ClientField control={control} isLocked={params.clientId !== undefined} />
      <ProcedureField control={control} visit={visit} />
      {pickedProcedureQuery.isError && (
        <Notice
          tone="error"
          text={t('errors.loadFailedTitle')}
          onPress={() => void pickedProcedureQuery.refetch()}
        />
      )}
      <VisitStartFields control={control} />
      {status !== 'cancelled' && <OverlapNotice control={control} visitId={visit?.id} />}
      <View style={layoutStyles.columns}>
        <FormTextField
          control={control}
          name="duration"
          label={t('visits.duration')}
          inputMode="numeric"
          suffix={t('common.minuteUnit')}
          selectTextOnFocus
          style={layoutStyles.fill}
        />
        <FormTextField
          control={control}
          name="price"
          label={t('visits.price')}
          inputMode="decimal"
          suffix={formats.currencySymbol}
          selectTextOnFocus
          style={layoutStyles.fill}
        />
      </View>
      <FormField control={control} name="reminderOffsetMin" label={t('visits.reminder')}>
        {({ value, onChange }) => (
          <SegmentedControl
            accessibilityLabel={t('visits.reminder')}
            options={REMINDER_OFFSETS_MIN.map((offsetMin) => ({
              value: offsetMin,
              label: t(`common.reminderShort.${offsetMin}`),
            }))}
            value={value}
            onChange={onChange}
          />
        )}
      </FormField>
      {status === 'planned' && <PassedReminderNotice control={control} />}
      <FormTextField control={control} name="noteBefore" label={t('visits.noteBefore')} multiline />
      <FormTextField control={control} name="noteAfter" label={t('visits.noteAfter')} multiline />
    </FormScreen>
  );
}
