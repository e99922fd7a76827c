import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';
import { useFormats } from '@/contexts/LocaleContext';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', columnGap: SPACING.sm, marginTop: 6 },
  label: { flex: 1 },
});

export function AmountRow({
  label,
  amountMinor,
}: {
  label: string;
  amountMinor: number;
}): ReactElement {
  const { formatMoney } = useFormats();
  return (
    <View accessible style={styles.row}>
      <Text variant="secondary" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="secondaryHeavy" isTabular>
        {formatMoney(amountMinor)}
      </Text>
    </View>
  );
}
