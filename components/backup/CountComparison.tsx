import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { BORDER_WIDTHS, SPACING } from '@/constants/tokens';
import { useFormats } from '@/contexts/LocaleContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { COUNT_NAMES, type RecordCounts } from '@/lib/backup/inventory';

interface CountComparisonProps {
  backupCounts: RecordCounts;
  /** Null leaves out the device's column. */
  deviceCounts: RecordCounts | null;
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  countRow: { borderTopWidth: BORDER_WIDTHS.regular, borderTopColor: colors.outlineVariant },
  label: { flex: 1 },
  count: { flex: 1, textAlign: 'right' },
}));

export function CountComparison({
  backupCounts,
  deviceCounts,
}: CountComparisonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  return (
    <View>
      {deviceCounts && (
        <View aria-hidden style={styles.row}>
          <View style={styles.label} />
          <Text variant="label" color="primary" style={styles.count}>
            {t('restore.inBackup')}
          </Text>
          <Text variant="label" color="textSecondary" style={styles.count}>
            {t('restore.onDevice')}
          </Text>
        </View>
      )}
      {COUNT_NAMES.map((name) => {
        const label = t(`backup.count.${name}`);
        const backupCount = formatNumber(backupCounts[name]);
        const deviceCount = deviceCounts && formatNumber(deviceCounts[name]);
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={
              deviceCount === null
                ? undefined
                : t('restore.comparison', { label, backupCount, deviceCount })
            }
            style={[styles.row, styles.countRow]}
          >
            <Text style={styles.label}>{label}</Text>
            <Text variant="value" color="primary" isTabular style={styles.count}>
              {backupCount}
            </Text>
            {deviceCount !== null && (
              <Text variant="value" isTabular style={styles.count}>
                {deviceCount}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}
