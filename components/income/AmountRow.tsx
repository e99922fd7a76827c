import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';
import { useFormats } from '@/contexts/LocaleContext';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', columnGap: SPACING.sm, marginTop: 6 },
  // The date moves to the next line whole.
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
});

export function AmountRow({
  label,
  dateText,
  amountMinor,
}: {
  label: string;
  dateText?: string;
  amountMinor: number;
}): ReactElement {
  const { formatMoney } = useFormats();
  return (
    <View accessible style={styles.row}>
      <View style={styles.texts}>
        <Text variant="secondary" color="textSecondary">
          {dateText === undefined ? label : `${label}:`}
        </Text>
        {dateText !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {dateText}
          </Text>
        )}
      </View>
      <Text variant="secondaryHeavy" isTabular>
        {formatMoney(amountMinor)}
      </Text>
    </View>
  );
}
