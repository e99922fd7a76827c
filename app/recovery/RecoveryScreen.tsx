import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';

import { LaunchFailureView } from '@/app/recovery/LaunchFailureView';
import { RestoreFlowView } from '@/components/backup/RestoreFlowView';
import { Button } from '@/components/ui/Button';
import { ModalFooter } from '@/components/ui/ModalFooter';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { useServices } from '@/contexts/ServicesContext';
import { useRestoreFlow } from '@/hooks/useRestoreFlow';
import { getRecoveryImpact, recoverFromBackup } from '@/lib/backup/recoverFromBackup';

interface RecoveryScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** Without navigation, Android's back button would leave the app in the middle of a restore. */
function BackButtonHandler({ onPress }: { onPress?: () => void }): null {
  const handlePress = useEffectEvent(() => {
    onPress?.();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, []);
  return null;
}

/** Rendered outside navigation and without a workspace, when the database does not open. */
export function RecoveryScreen({ error, onRetry }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { state, pickFile, confirmRestore, cancelRestore } = useRestoreFlow({
    loadImpact: async (staged) => getRecoveryImpact(services, staged),
    restore: (staged) => recoverFromBackup(services, staged),
  });

  if (state.status === 'idle') {
    return (
      <ModalScreen title={t('common.appName')}>
        <LaunchFailureView error={error} />
        <ModalFooter>
          <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
          <Button label={t('restore.fromFile')} variant="outlined" onPress={pickFile} />
        </ModalFooter>
      </ModalScreen>
    );
  }

  const closeFlow = state.status === 'restored' ? onRetry : cancelRestore;
  const onClose = state.status === 'restoring' ? undefined : closeFlow;
  return (
    <ModalScreen title={t('restore.title')} onClose={onClose}>
      <BackButtonHandler onPress={onClose} />
      <RestoreFlowView
        state={state}
        onPickFile={pickFile}
        onConfirm={confirmRestore}
        onDone={onRetry}
      />
    </ModalScreen>
  );
}
