import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from 'react-native';

import { FAB_CLEARANCE } from '@/constants/tokens';

interface ScrollToRow {
  scrollViewRef: RefObject<ScrollView | null>;
  handleViewportLayout: (event: LayoutChangeEvent) => void;
  /** For the row of `rowId`, which must be a direct child of the scroll view. */
  handleRowLayout: (event: LayoutChangeEvent) => void;
}

/** Scrolls once for each `rowId`: to the top if that shows the row, else to the row itself. */
export function useScrollToRow(rowId: string | undefined): ScrollToRow {
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportHeightRef = useRef(0);
  const pendingRowRef = useRef<LayoutRectangle | null>(null);
  const measuredRowIdRef = useRef<string>(undefined);

  // The two layout events arrive in either order.
  function scrollWhenMeasured(): void {
    const row = pendingRowRef.current;
    const viewportHeight = viewportHeightRef.current;
    if (row === null || viewportHeight === 0) return;
    pendingRowRef.current = null;
    const isVisibleFromTop = row.y + row.height <= viewportHeight - FAB_CLEARANCE;
    const y = isVisibleFromTop ? 0 : Math.max(0, row.y - viewportHeight / 4);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  return {
    scrollViewRef,
    handleViewportLayout({ nativeEvent }) {
      viewportHeightRef.current = nativeEvent.layout.height;
      scrollWhenMeasured();
    },
    handleRowLayout({ nativeEvent }) {
      if (measuredRowIdRef.current === rowId) return;
      measuredRowIdRef.current = rowId;
      pendingRowRef.current = nativeEvent.layout;
      scrollWhenMeasured();
    },
  };
}
