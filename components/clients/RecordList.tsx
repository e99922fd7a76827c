import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';

import { SPACING } from '@/constants/tokens';

interface RecordListProps<Item> extends FlashListProps<Item> {
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
  bottomPadding?: number;
}

/** A virtualised list with the screen's side padding, for use under the search box. */
export function RecordList<Item>({
  scrollResetKey,
  bottomPadding = SPACING.lg,
  ...listProps
}: RecordListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default would keep a row that is added at the top out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={2}
      contentContainerStyle={{
        paddingHorizontal: SPACING.lg,
        paddingBottom: bottomPadding,
      }}
      {...listProps}
    />
  );
}
