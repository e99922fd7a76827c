import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  card: { paddingVertical: SPACING.xs, paddingRight: SPACING.sm },
});

/** A titled card of list rows. */
export function SettingsGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.group}>
      <Text variant="label" color="textSecondary" role="heading">
        {title}
      </Text>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}
