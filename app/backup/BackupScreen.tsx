import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModalScreenProps } from '@/app/navigation/routes';
import { BackupResult } from '@/components/backup/BackupResult';
import { FailureView } from '@/components/backup/FailureView';
import { ProgressView } from '@/components/backup/ProgressView';
import { Button } from '@/components/ui/Button';
import { ModalFooter } from '@/components/ui/ModalFooter';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useBackupCreation } from '@/hooks/useBackup';
import { useScreenAppeared } from '@/hooks/useScreenAppeared';
import { BACKUP_STEPS } from '@/lib/backup/createBackup';

export function BackupScreen({ navigation }: ModalScreenProps<'Backup'>): ReactElement {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const [state, startBackup] = useBackupCreation();
  const isInProgress = state.status === 'idle' || state.status === 'running';

  useScreenAppeared(startBackup);
  // Leaving would record a backup whose share sheet never opens.
  usePreventRemove(isInProgress, () => showMessage({ text: t('backup.keepOpen') }));

  return (
    <ModalScreen title={t('backup.title')} onClose={isInProgress ? undefined : navigation.goBack}>
      {isInProgress && (
        <ProgressView
          icon="folder-zip"
          title={t('backup.progressTitle')}
          stepLabels={BACKUP_STEPS.map((step) => t(`backup.step.${step}`))}
          stepIndex={state.status === 'running' ? BACKUP_STEPS.indexOf(state.step) : 0}
        />
      )}
      {state.status === 'created' && (
        <BackupResult backup={state.backup} onDone={navigation.goBack} />
      )}
      {state.status === 'failed' && (
        <>
          <FailureView failure={state.failure} defaultTitle={t('backup.failedTitle')} />
          <ModalFooter>
            <Button label={t('common.retry')} icon="refresh" onPress={startBackup} />
          </ModalFooter>
        </>
      )}
    </ModalScreen>
  );
}
