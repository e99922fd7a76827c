import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SuccessView } from '@/components/backup/SuccessView';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ModalFooter } from '@/components/ui/ModalFooter';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useFormats } from '@/contexts/LocaleContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useShareAnchor } from '@/hooks/useShareAnchor';
import { shareBackup, type Backup } from '@/lib/backup/createBackup';

/** Opens the share sheet by itself. Its outcome is unknown, so no text says "saved". */
export function BackupResult({
  backup,
  onDone,
}: {
  backup: Backup;
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormats();
  const { showConfirmation } = useFeedback();
  const workspace = useWorkspace();
  const [anchorRef, measureAnchor] = useShareAnchor();

  function openShareSheet(): void {
    shareBackup(workspace, backup, measureAnchor()).catch(() =>
      showConfirmation({
        title: t('backup.shareFailedTitle'),
        text: t('backup.shareFailed'),
        confirmLabel: t('common.ok'),
        cancelLabel: null,
      }),
    );
  }

  const handleMount = useEffectEvent(openShareSheet);
  useEffect(() => handleMount(), []);

  return (
    <>
      <SuccessView
        title={t('backup.createdTitle')}
        text={t('backup.createdText')}
        counts={backup.counts}
        missingPhotoCount={backup.missingPhotoCount}
      >
        <Card accessible style={layoutStyles.row}>
          <Icon name="folder-zip" size={32} />
          <View style={layoutStyles.fill}>
            <Text variant="secondaryStrong">{backup.fileName}</Text>
            <Text variant="secondary" color="textSecondary">
              {formatFileSize(backup.sizeBytes)}
            </Text>
          </View>
        </Card>
        <Notice tone="primary" icon="lock-open-variant" text={t('backup.healthData')} />
      </SuccessView>
      <ModalFooter>
        <View ref={anchorRef} collapsable={false}>
          <Button label={t('backup.share')} icon="export-variant" onPress={openShareSheet} />
        </View>
        <Button label={t('common.done')} variant="outlined" onPress={onDone} />
      </ModalFooter>
    </>
  );
}
