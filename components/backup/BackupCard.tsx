import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LastBackupText } from '@/components/backup/LastBackupText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { useBackupStatus } from '@/hooks/useBackup';
import { useClockValue } from '@/hooks/useClock';
import { useWriteGuard } from '@/hooks/useWrite';
import { isBackupOverdue } from '@/lib/backup/backupStatus';

function StatusIcon({
  hasBackup,
  isOverdue,
}: {
  hasBackup: boolean;
  isOverdue: boolean;
}): ReactElement {
  if (isOverdue) return <Icon name="shield-alert" size={28} color="warning" />;
  if (hasBackup) return <Icon name="shield-check" size={28} color="success" />;
  return <Icon name="shield-outline" size={28} color="textSecondary" />;
}

/** For Settings: the featured card with the last backup, Create backup and Restore from file. */
export function BackupCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const { data: status } = useBackupStatus();
  const isOverdue = useClockValue((now) => status !== undefined && isBackupOverdue(status, now));

  return (
    <Card variant="featured" style={layoutStyles.stack}>
      <View accessible style={layoutStyles.row}>
        <StatusIcon hasBackup={Boolean(status?.lastBackupAt)} isOverdue={isOverdue} />
        <View style={layoutStyles.fill}>
          <Text variant="bodyStrong">{t('backup.title')}</Text>
          <LastBackupText />
          {isOverdue && (
            <Text variant="secondaryStrong" color="warning">
              {t('backup.overdue')}
            </Text>
          )}
        </View>
      </View>
      <Button
        label={t('backup.create')}
        icon="export-variant"
        onPress={() => navigation.navigate('Backup')}
      />
      <Button
        label={t('restore.fromFile')}
        variant="outlined"
        onPress={() => guardWrite(() => navigation.navigate('Restore'))}
      />
    </Card>
  );
}
