import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureView } from '@/components/backup/FailureView';
import { ProgressView } from '@/components/backup/ProgressView';
import { RestoreConfirmation } from '@/components/backup/RestoreConfirmation';
import { SuccessView } from '@/components/backup/SuccessView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ModalFooter } from '@/components/ui/ModalFooter';
import { useFormats } from '@/contexts/LocaleContext';
import type { RestoreState } from '@/hooks/useRestoreFlow';
import { STAGING_STEPS } from '@/lib/backup/stageBackup';
import { toLocalDate } from '@/utils/localDate';

interface RestoreFlowViewProps {
  state: RestoreState;
  onPickFile: () => void;
  onConfirm: () => void;
  onDone: () => void;
  onBackUpFirst?: () => void;
}

/** The content of every restore state, shared by the Restore and recovery screens. */
export function RestoreFlowView({
  state,
  onPickFile,
  onConfirm,
  onDone,
  onBackUpFirst,
}: RestoreFlowViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormats();

  switch (state.status) {
    case 'idle':
      return (
        <>
          <EmptyState
            icon="folder-zip"
            title={t('restore.introTitle')}
            text={t('restore.introText')}
          />
          <ModalFooter>
            <Button label={t('restore.chooseFile')} icon="folder-open" onPress={onPickFile} />
          </ModalFooter>
        </>
      );
    case 'checking':
      return (
        <ProgressView
          icon="file-search"
          title={t('restore.checkingTitle')}
          stepLabels={STAGING_STEPS.map((step) => t(`restore.step.${step}`))}
          stepIndex={STAGING_STEPS.indexOf(state.step)}
        />
      );
    case 'confirming':
      return (
        <RestoreConfirmation
          staged={state.staged}
          impact={state.impact}
          onConfirm={onConfirm}
          onBackUpFirst={onBackUpFirst}
        />
      );
    case 'restoring':
      return <ProgressView icon="backup-restore" title={t('restore.progressTitle')} />;
    case 'restored':
      return (
        <>
          <SuccessView
            title={t('restore.doneTitle')}
            text={t('restore.doneText', {
              date: formatDate(toLocalDate(new Date(state.staged.createdAt)), 'long'),
            })}
            counts={state.staged.counts}
            missingPhotoCount={state.staged.missingPhotoCount}
          />
          <ModalFooter>
            <Button label={t('common.done')} onPress={onDone} />
          </ModalFooter>
        </>
      );
    case 'failed':
      return (
        <>
          <FailureView failure={state.failure} defaultTitle={t('restore.failedTitle')} />
          <ModalFooter>
            <Button
              label={t(state.failure.kind === 'badFile' ? 'restore.chooseAnother' : 'common.retry')}
              icon="folder-open"
              onPress={onPickFile}
            />
          </ModalFooter>
        </>
      );
  }
}
