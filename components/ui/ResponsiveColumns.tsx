import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { SPACING } from '@/constants/tokens';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';

const styles = StyleSheet.create({
  stacked: { gap: SPACING.lg },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xl },
});

/** Two columns in the wide layout, one otherwise. Rotation keeps both mounted. */
export function ResponsiveColumns({
  leading,
  trailing,
}: {
  leading: ReactNode;
  trailing: ReactNode;
}): ReactElement {
  const isWide = useIsWideLayout();
  const columnStyle = [styles.stacked, isWide && layoutStyles.fill];
  return (
    <View style={isWide ? styles.sideBySide : styles.stacked}>
      <View style={columnStyle}>{leading}</View>
      <View style={columnStyle}>{trailing}</View>
    </View>
  );
}
