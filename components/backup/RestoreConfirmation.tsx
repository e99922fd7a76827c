import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { CountComparison } from '@/components/backup/CountComparison';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ModalFooter } from '@/components/ui/ModalFooter';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useFormats } from '@/contexts/LocaleContext';
import { hasFewerRecords, type RestoreImpact } from '@/lib/backup/restoreBackup';
import type { StagedBackup } from '@/lib/backup/stageBackup';
import { toLocalDateTime } from '@/utils/localDate';

interface RestoreConfirmationProps {
  staged: StagedBackup;
  impact: RestoreImpact;
  onConfirm: () => void;
  /** Offers to back up the device's records first. */
  onBackUpFirst?: () => void;
}

export function RestoreConfirmation({
  staged,
  impact,
  onConfirm,
  onBackUpFirst,
}: RestoreConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatFileSize } = useFormats();
  const { deviceCounts } = impact;
  const createdAt = toLocalDateTime(new Date(staged.createdAt));
  const replacesClients = deviceCounts !== null && deviceCounts.clientCount > 0;

  return (
    <>
      <ScrollView contentContainerStyle={layoutStyles.formContent}>
        {impact.isReadOnlyAfterwards && (
          <Notice tone="warning" icon="lock" text={t('restore.readOnly')} />
        )}
        <Card variant="featured" style={layoutStyles.stack}>
          <View accessible>
            <Text variant="label" color="textSecondary">
              {t('restore.createdAt')}
            </Text>
            <Text variant="name">{formatDate(createdAt, 'long')}</Text>
            <Text variant="secondary" color="textSecondary">
              {formatTime(createdAt)} · {formatFileSize(staged.sizeBytes)}
            </Text>
          </View>
          <CountComparison backupCounts={staged.counts} deviceCounts={deviceCounts} />
        </Card>
        {deviceCounts !== null && hasFewerRecords(staged, deviceCounts) && (
          <Notice tone="error" icon="alert" text={t('restore.fewerRecords')} />
        )}
        {staged.missingPhotoCount > 0 && (
          <Notice
            tone="warning"
            icon="image-off"
            text={t('backup.missingPhotos', { count: staged.missingPhotoCount })}
          />
        )}
        <Text>{t(deviceCounts === null ? 'restore.keepsUnreadable' : 'restore.replaces')}</Text>
      </ScrollView>
      <ModalFooter>
        <Button
          label={t(replacesClients ? 'restore.replace' : 'restore.confirm')}
          icon="backup-restore"
          variant={replacesClients ? 'destructive' : 'primary'}
          onPress={onConfirm}
        />
        {/* Last, so that a double tap on the Backup screen's Done cannot confirm the restore. */}
        {onBackUpFirst && (
          <Button
            label={t('restore.backUpFirst')}
            icon="export-variant"
            variant="outlined"
            onPress={onBackUpFirst}
          />
        )}
      </ModalFooter>
    </>
  );
}
