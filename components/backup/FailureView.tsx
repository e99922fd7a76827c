import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorDetail } from '@/components/backup/ErrorDetail';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { useFormats } from '@/contexts/LocaleContext';
import type { Failure } from '@/lib/backup/failures';

interface FailureViewProps {
  failure: Failure;
  /** The title of a failure that has no message of its own. */
  defaultTitle: string;
}

const styles = StyleSheet.create({
  note: { justifyContent: 'center' },
  noteText: { flexShrink: 1 },
});

function UnchangedNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[layoutStyles.row, styles.note]}>
      <Icon name="shield-check" size={20} color="success" />
      <Text variant="secondaryStrong" color="success" style={styles.noteText}>
        {t('backup.unchanged')}
      </Text>
    </View>
  );
}

export function FailureView({ failure, defaultTitle }: FailureViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormats();

  switch (failure.kind) {
    case 'badFile':
      return (
        <EmptyState
          icon="file-alert"
          tone="error"
          title={t('restore.badFileTitle')}
          text={t(`restore.defect.${failure.defect}`)}
        >
          <UnchangedNote />
        </EmptyState>
      );
    case 'storageFull':
      return (
        <EmptyState
          icon="database-alert"
          tone="warning"
          title={t('backup.storageTitle')}
          text={
            failure.missingBytes === null
              ? t('backup.storageText')
              : t('backup.storageTextWithSize', { size: formatFileSize(failure.missingBytes) })
          }
        >
          <UnchangedNote />
        </EmptyState>
      );
    case 'damagedRecords':
      return (
        <EmptyState
          icon="database-alert"
          tone="error"
          title={defaultTitle}
          text={t('backup.damagedText')}
        >
          <ErrorDetail detail={failure.detail} />
        </EmptyState>
      );
    case 'unexpected':
      return (
        <EmptyState icon="alert" tone="error" title={defaultTitle} text={t('backup.failedText')}>
          <UnchangedNote />
          <ErrorDetail detail={failure.detail} />
        </EmptyState>
      );
  }
}
