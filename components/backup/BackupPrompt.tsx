import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useBackupStatus } from '@/hooks/useBackup';
import { useClockValue } from '@/hooks/useClock';
import { useWrite } from '@/hooks/useWrite';
import { dismissBackupPrompt, isBackupPromptDue } from '@/lib/backup/backupStatus';

/** For Schedule: the dismissible prompt. Has no outer margin. */
export function BackupPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dismissPrompt = useWrite(dismissBackupPrompt);
  const { data: status } = useBackupStatus();
  const isDue = useClockValue((now) => status !== undefined && isBackupPromptDue(status, now));

  if (!isDue) return null;
  return (
    <Notice
      tone="warning"
      icon="shield-alert"
      text={t('backup.prompt')}
      onPress={() => navigation.navigate('Backup')}
      trailing={
        <IconButton
          icon="close"
          color="warning"
          accessibilityLabel={t('backup.dismissPrompt')}
          onPress={() => void dismissPrompt()}
        />
      }
    />
  );
}
