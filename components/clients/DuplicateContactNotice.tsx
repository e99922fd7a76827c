import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ClientFormControl } from '@/components/clients/clientFormControl';
import { Notice } from '@/components/ui/Notice';
import { useNamesWithContact } from '@/hooks/useClients';
import type { ContactField } from '@/lib/clients/duplicateContacts';

interface DuplicateContactNoticeProps {
  control: ClientFormControl;
  field: ContactField;
  /** Absent for a new client. */
  clientId: string | undefined;
}

const MAX_LISTED_NAMES = 3;

/** Names the other clients with the typed phone or e-mail. It never blocks saving. */
export function DuplicateContactNotice({
  control,
  field,
  clientId,
}: DuplicateContactNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const text = useWatch({ control, name: field });
  const { data: names, isError } = useNamesWithContact({ field, text, excludedClientId: clientId });
  if (isError) return <Notice tone="warning" text={t('clients.form.duplicateCheckFailed')} />;
  if (!names?.length) return null;

  const omittedCount = names.length - MAX_LISTED_NAMES;
  const namesText =
    names.slice(0, MAX_LISTED_NAMES).join(', ') + (omittedCount > 0 ? ` (+${omittedCount})` : '');
  return (
    <Notice tone="warning" text={t(`clients.form.duplicate.${field}`, { names: namesText })} />
  );
}
