import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getColumnLabel, getFieldLabel } from '@/components/clientImport/labels';
import { Menu } from '@/components/ui/Menu';
import { SelectBox } from '@/components/ui/SelectBox';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';
import { shortenText } from '@/lib/clientImport/cellValues';
import { IMPORT_FIELDS, type ImportField, type SourceColumn } from '@/lib/clientImport/sourceTable';
import { cleanLine } from '@/utils/text';

interface ColumnMappingProps {
  columns: SourceColumn[];
  onChangeField: (columnIndex: number, field: ImportField | null) => void;
}

const MAX_SAMPLE_LENGTH = 40;

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingBottom: SPACING.md },
  column: { gap: SPACING.xs },
});

/** Each column of a CSV file with its first value and the field that it is imported as. */
export function ColumnMapping({ columns, onChangeField }: ColumnMappingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {columns.map((column) => {
        const columnLabel = getColumnLabel(column, 'csv', t);
        const fieldLabel = getFieldLabel(column.field, t);
        return (
          <View key={column.index} style={styles.column}>
            <Text variant="secondaryStrong">
              {columnLabel}
              <Text variant="secondary" color="textSecondary">
                {` · ${shortenText(cleanLine(column.sample), MAX_SAMPLE_LENGTH)}`}
              </Text>
            </Text>
            <Menu
              accessibilityLabel={`${columnLabel}: ${fieldLabel}`}
              actions={[null, ...IMPORT_FIELDS].map((field) => ({
                title: getFieldLabel(field, t),
                isSelected: field === column.field,
                onSelect: () => onChangeField(column.index, field),
              }))}
            >
              <SelectBox valueText={column.field && fieldLabel} placeholder={fieldLabel} />
            </Menu>
          </View>
        );
      })}
    </View>
  );
}
