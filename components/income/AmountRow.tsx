import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';
import { useFormats } from '@/contexts/LocaleContext';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  label: { flexShrink: 1 },
  amount: { marginLeft: 'auto' },
});

/** A labelled amount, which moves under its label when both do not fit. */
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
      <Text variant="secondaryHeavy" isTabular style={styles.amount}>
        {formatMoney(amountMinor)}
      </Text>
    </View>
  );
}
