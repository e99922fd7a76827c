import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.sm },
  stat: { flexGrow: 1 },
});

/** A featured card of labelled values, which wrap before any is cut. */
export function StatCard({ stats }: { stats: { label: string; value: string }[] }): ReactElement {
  return (
    <Card variant="featured" style={styles.card}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible style={styles.stat}>
          <Text variant="chip" color="textSecondary">
            {label}
          </Text>
          <Text variant="value" isTabular>
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}
