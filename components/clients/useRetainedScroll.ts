import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import type { ScrollViewProps } from 'react-native';

type ScrollableList = Pick<FlashListRef<unknown>, 'scrollToOffset'>;

/** To be spread on a FlashList. */
export interface RetainedScrollProps extends Pick<
  ScrollViewProps,
  'onScroll' | 'onScrollBeginDrag' | 'onContentSizeChange'
> {
  ref: (list: ScrollableList | null) => void;
}

interface RetainedScroll {
  scrollProps: RetainedScrollProps;
  /** Call it before another list, or other content, replaces the current one. */
  retainOffset: () => void;
}

/** Carries the scroll offset between lists that share a header, so that the header stays still. */
export function useRetainedScroll(): RetainedScroll {
  const listRef = useRef<ScrollableList>(null);
  const offsetRef = useRef(0);
  // It stays set until the user scrolls, because the new content grows while its rows load.
  const retainedOffsetRef = useRef<number>(null);

  return {
    retainOffset() {
      retainedOffsetRef.current = offsetRef.current;
    },
    scrollProps: {
      ref(list) {
        listRef.current = list;
      },
      onScroll({ nativeEvent }) {
        offsetRef.current = nativeEvent.contentOffset.y;
        // A screen reader or a mouse wheel scrolls without a drag.
        if (offsetRef.current > (retainedOffsetRef.current ?? 0) + 1) {
          retainedOffsetRef.current = null;
        }
      },
      onScrollBeginDrag() {
        retainedOffsetRef.current = null;
      },
      onContentSizeChange() {
        const offset = retainedOffsetRef.current;
        if (offset !== null) listRef.current?.scrollToOffset({ offset, animated: false });
      },
    },
  };
}
