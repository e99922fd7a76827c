import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorDetail } from '@/components/backup/ErrorDetail';
import { EmptyState } from '@/components/ui/EmptyState';
import { NewerSchemaError } from '@/lib/database/migrate';
import { isStorageFullError, listErrorMessages } from '@/lib/errors';

export function LaunchFailureView({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  if (error instanceof NewerSchemaError) {
    return (
      <EmptyState icon="update" title={t('recovery.newerTitle')} text={t('recovery.newerText')} />
    );
  }
  if (isStorageFullError(error)) {
    return (
      <EmptyState
        icon="database-alert"
        tone="warning"
        title={t('backup.storageTitle')}
        text={t('recovery.storageText')}
      />
    );
  }
  return (
    <EmptyState
      icon="database-alert"
      tone="error"
      title={t('recovery.damagedTitle')}
      text={t('recovery.damagedText')}
    >
      <ErrorDetail detail={listErrorMessages(error).at(-1) ?? ''} />
    </EmptyState>
  );
}
