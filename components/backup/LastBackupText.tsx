import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useFormats } from '@/contexts/LocaleContext';
import { useBackupStatus } from '@/hooks/useBackup';
import { toLocalDate } from '@/utils/localDate';

export function LastBackupText(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatFileSize } = useFormats();
  const { data: status, isError } = useBackupStatus();

  function describeStatus(): string {
    if (isError) return t('backup.statusFailed');
    if (status === undefined) return t('common.loading');
    if (status.lastBackupAt === null) return t('backup.never');
    return t('backup.last', {
      date: formatDate(toLocalDate(new Date(status.lastBackupAt)), 'medium'),
      size: formatFileSize(status.lastBackupBytes ?? 0),
    });
  }

  return (
    <Text variant="secondary" color="textSecondary">
      {describeStatus()}
    </Text>
  );
}
