import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

/** The title of a section's first screen, with optional controls at the trailing edge. */
export function SectionTitle({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="title" role="heading" maxFontSizeMultiplier={1.15}>
        {title}
      </Text>
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}
