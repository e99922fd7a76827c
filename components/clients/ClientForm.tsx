import { useRef, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AllergyFields } from '@/components/clients/AllergyFields';
import { BirthDateField } from '@/components/clients/BirthDateField';
import { DuplicateContactNotice } from '@/components/clients/DuplicateContactNotice';
import { SkinTypeField } from '@/components/clients/SkinTypeField';
import { FormScreen } from '@/components/forms/FormScreen';
import { FormTextField } from '@/components/forms/FormTextField';
import { createSchemaResolver } from '@/components/forms/schemaResolver';
import type { TextInputHandle } from '@/components/ui/TextInput';
import { useToday } from '@/hooks/useClock';
import type { WriteResult } from '@/hooks/useWrite';
import {
  createClientSchema,
  type ClientInput,
  type ClientValues,
} from '@/lib/clients/clientSchema';

interface ClientFormProps<Saved> {
  /** Absent for a new client. */
  clientId?: string;
  initialInput: ClientInput;
  onSave: (values: ClientValues) => Promise<WriteResult<Saved>>;
  onSaved: (saved: Saved) => void;
}

export function ClientForm<Saved>({
  clientId,
  initialInput,
  onSave,
  onSaved,
}: ClientFormProps<Saved>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const phoneInputRef = useRef<TextInputHandle>(null);
  const form = useForm<ClientInput, unknown, ClientValues>({
    defaultValues: initialInput,
    resolver: createSchemaResolver(createClientSchema(today)),
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={t(clientId === undefined ? 'clients.form.newTitle' : 'clients.form.editTitle')}
      saveLabel={t('clients.form.save')}
      onSave={onSave}
      onSaved={onSaved}
    >
      <FormTextField
        control={control}
        name="fullName"
        label={t('common.clientField.fullName')}
        autoFocus={initialInput.fullName === ''}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => phoneInputRef.current?.focus()}
      />
      <FormTextField
        ref={phoneInputRef}
        control={control}
        name="phone"
        label={t('common.clientField.phone')}
        inputMode="tel"
      />
      <DuplicateContactNotice control={control} field="phone" clientId={clientId} />
      <FormTextField
        control={control}
        name="email"
        label={t('common.clientField.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <DuplicateContactNotice control={control} field="email" clientId={clientId} />
      <BirthDateField control={control} />
      <AllergyFields control={control} />
      <FormTextField
        control={control}
        name="contraindications"
        label={t('common.clientField.contraindications')}
        multiline
      />
      <SkinTypeField control={control} />
      <FormTextField
        control={control}
        name="skinCondition"
        label={t('common.clientField.skinCondition')}
        multiline
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('common.clientField.notes')}
        multiline
      />
    </FormScreen>
  );
}
