import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import type { Procedure } from '@/lib/database/schema';

interface ProcedureListProps {
  procedures: Procedure[];
  renderRow: (procedure: Procedure) => ReactElement;
  bottomPadding: number;
  ref?: Ref<FlashListRef<Procedure>>;
}

/** Half of the gap between two rows or columns. */
const CELL_PADDING = SPACING.xs;

const styles = StyleSheet.create({ cell: { flexGrow: 1, padding: CELL_PADDING } });

/** One column, or two in the wide layout. */
export function ProcedureList({
  procedures,
  renderRow,
  bottomPadding,
  ref,
}: ProcedureListProps): ReactElement {
  return (
    <FlashList
      ref={ref}
      data={procedures}
      numColumns={useIsWideLayout() ? 2 : 1}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.cell}>{renderRow(item)}</View>}
      // Anchoring to a visible row would hide search results that precede it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: SPACING.lg - CELL_PADDING,
        paddingBottom: bottomPadding,
      }}
    />
  );
}
