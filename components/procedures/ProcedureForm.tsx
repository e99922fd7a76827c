import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormScreen } from '@/components/forms/FormScreen';
import { FormTextField } from '@/components/forms/FormTextField';
import { createSchemaResolver } from '@/components/forms/schemaResolver';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useFormats } from '@/contexts/LocaleContext';
import { useWrite, type WriteResult } from '@/hooks/useWrite';
import type { Procedure } from '@/lib/database/schema';
import {
  createProcedure,
  listReservedNameKeys,
  updateProcedure,
  type Catalog,
} from '@/lib/procedures/procedures';
import {
  buildNewProcedureInput,
  createProcedureSchema,
  toProcedureInput,
  type ProcedureInput,
  type ProcedureValues,
} from '@/lib/procedures/procedureSchema';

interface ProcedureFormProps {
  catalog: Catalog;
  /** Null for a new procedure. */
  procedure: Procedure | null;
  initialName?: string;
}

export function ProcedureForm({
  catalog,
  procedure,
  initialName,
}: ProcedureFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const saveNewProcedure = useWrite(createProcedure);
  const saveChanges = useWrite(updateProcedure);
  const form = useForm<ProcedureInput, unknown, ProcedureValues>({
    resolver: createSchemaResolver(createProcedureSchema(listReservedNameKeys(catalog, procedure))),
    defaultValues: procedure
      ? toProcedureInput(procedure, formats)
      : buildNewProcedureInput(initialName),
  });

  function saveValues(values: ProcedureValues): Promise<WriteResult<unknown>> {
    return procedure ? saveChanges(procedure.id, values) : saveNewProcedure(values);
  }

  return (
    <FormScreen
      form={form}
      title={t(procedure ? 'procedures.editTitle' : 'procedures.newTitle')}
      saveLabel={t('procedures.save')}
      onSave={saveValues}
      onSaved={() => navigation.goBack()}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('procedures.name')}
        autoCapitalize="sentences"
        autoFocus={!procedure}
      />
      <View style={layoutStyles.columns}>
        <FormTextField
          control={form.control}
          name="durationMin"
          label={t('procedures.duration')}
          suffix={t('common.minuteUnit')}
          inputMode="numeric"
          selectTextOnFocus
          style={layoutStyles.fill}
        />
        <FormTextField
          control={form.control}
          name="priceMinor"
          label={t('procedures.price')}
          suffix={formats.currencySymbol}
          inputMode="decimal"
          selectTextOnFocus
          style={layoutStyles.fill}
        />
      </View>
      <FormTextField
        control={form.control}
        name="repeatDays"
        label={t('procedures.repeat')}
        suffix={t('procedures.dayUnit')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <Text variant="secondary" color="textSecondary">
        {t('procedures.repeatHint')}
      </Text>
      {procedure && <Notice tone="primary" text={t('procedures.priceHistory')} />}
    </FormScreen>
  );
}
