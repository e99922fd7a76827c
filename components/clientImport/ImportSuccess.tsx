import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ModalFooter } from '@/components/ui/ModalFooter';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';
import type { DuplicateRow } from '@/lib/clientImport/review';

export interface ImportSummary {
  importedCount: number;
  skippedCount: number;
  skippedAlertRows: DuplicateRow[];
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  row: { paddingTop: 0, paddingBottom: SPACING.sm },
});

function renderAlertRow({ item }: { item: DuplicateRow }): ReactElement {
  const text = `${item.original.fullName}: ${item.missingAlerts.join(', ')}`;
  return (
    <View style={[layoutStyles.formContent, styles.row]}>
      <Notice tone="error" icon="alert" text={text} />
    </View>
  );
}

export function ImportSuccess({
  summary: { importedCount, skippedCount, skippedAlertRows },
  onShowClients,
}: {
  summary: ImportSummary;
  onShowClients: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const hasAlerts = skippedAlertRows.length > 0;
  const result = (
    <EmptyState
      isInline={hasAlerts}
      icon="account-check"
      tone="success"
      title={t('clientImport.importedCount', { count: importedCount })}
      text={
        skippedCount === 0
          ? t('clientImport.nothingSkipped')
          : t('clientImport.skippedCount', { count: skippedCount })
      }
    />
  );
  return (
    <>
      {hasAlerts ? (
        <FlashList
          data={skippedAlertRows}
          renderItem={renderAlertRow}
          ListHeaderComponent={
            <View style={[layoutStyles.formContent, styles.header]}>
              {result}
              <Text variant="label" color="error" role="heading">
                {t('clientImport.alertsToAdd')}
              </Text>
            </View>
          }
        />
      ) : (
        result
      )}
      <ModalFooter>
        <Button label={t('clientImport.showClients')} onPress={onShowClients} />
      </ModalFooter>
    </>
  );
}
