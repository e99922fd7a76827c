import { useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import type { ShareAnchor } from '@/platform/documents';

/** Attach the ref to a `collapsable={false}` view around the control that opens the share sheet. */
export function useShareAnchor(): [RefObject<View | null>, () => ShareAnchor | undefined] {
  const anchorRef = useRef<View>(null);

  function measureAnchor(): ShareAnchor | undefined {
    let anchor: ShareAnchor | undefined;
    // The New Architecture calls back synchronously.
    anchorRef.current?.measureInWindow((x, y, width, height) => {
      anchor = { x, y, width, height };
    });
    return anchor;
  }

  return [anchorRef, measureAnchor];
}
