import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ColumnMapping } from '@/components/clientImport/ColumnMapping';
import { EncodingMenu } from '@/components/clientImport/EncodingMenu';
import { getColumnLabel } from '@/components/clientImport/labels';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BORDER_WIDTHS, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { ImportFile } from '@/hooks/useClientImport';
import type { Encoding } from '@/lib/clientImport/decodeText';
import type { ImportField, SourceTable } from '@/lib/clientImport/sourceTable';

interface FileCardProps {
  file: ImportFile;
  table: SourceTable;
  isMappingOpen: boolean;
  onToggleMapping: () => void;
  onPickFile: () => void;
  onChangeEncoding: (encoding: Encoding) => void;
  onChangeField: (columnIndex: number, field: ImportField | null) => void;
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: 0 },
  heading: { paddingVertical: SPACING.md },
  section: { borderTopWidth: BORDER_WIDTHS.regular, borderTopColor: colors.outlineVariant },
  leftOut: { gap: SPACING.xs, paddingVertical: SPACING.md },
}));

/** The picked file and how it is read: encoding, column mapping and what is left out. */
export function FileCard({
  file,
  table,
  isMappingOpen,
  onToggleMapping,
  onPickFile,
  onChangeEncoding,
  onChangeField,
}: FileCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const leftOutLabels = table.columns
    .filter(({ field }) => field === null)
    .map((column) => getColumnLabel(column, table.format, t));
  const columnCountText = t('clientImport.columnCount', {
    mappedCount: table.columns.length - leftOutLabels.length,
    totalCount: table.columns.length,
  });

  return (
    <Card variant="featured" style={styles.card}>
      <View style={[layoutStyles.row, styles.heading]}>
        <View style={layoutStyles.fill}>
          <Text variant="bodyHeavy" numberOfLines={1} ellipsizeMode="middle">
            {file.name}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {t(table.format === 'csv' ? 'clientImport.rowCount' : 'clientImport.contactCount', {
              count: table.rows.length,
            })}
          </Text>
        </View>
        <IconButton
          icon="folder-open"
          accessibilityLabel={t('clientImport.chooseAnotherFile')}
          onPress={onPickFile}
        />
      </View>
      <View style={styles.section}>
        <EncodingMenu encoding={file.encoding} onChange={onChangeEncoding}>
          <ListRow icon="translate" label={t('clientImport.encoding')} valueText={file.encoding} />
        </EncodingMenu>
      </View>
      {table.format === 'csv' && (
        <View style={styles.section}>
          <Touchable
            aria-label={`${t('clientImport.columns')}: ${columnCountText}`}
            aria-expanded={isMappingOpen}
            onPress={onToggleMapping}
          >
            <ListRow
              icon="table-column"
              label={t('clientImport.columns')}
              valueText={columnCountText}
              trailingIcon={isMappingOpen ? 'chevron-up' : 'chevron-down'}
            />
          </Touchable>
          {isMappingOpen && <ColumnMapping columns={table.columns} onChangeField={onChangeField} />}
        </View>
      )}
      {(leftOutLabels.length > 0 || table.titleRowCount > 0) && (
        <View style={[styles.section, styles.leftOut]}>
          {leftOutLabels.length > 0 && (
            <Text variant="secondary" color="warning">
              {t('clientImport.leftOut', { columns: leftOutLabels.join(', ') })}
            </Text>
          )}
          {table.titleRowCount > 0 && (
            <Text variant="secondary" color="textSecondary">
              {t('clientImport.titleRows', { rowCount: table.titleRowCount })}
            </Text>
          )}
        </View>
      )}
    </Card>
  );
}
