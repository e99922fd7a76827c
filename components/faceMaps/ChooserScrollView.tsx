import { createContext, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { SPACING } from '@/constants/tokens';

/** Scrolls to a field and keeps it in view, until it is called with null. */
export const TrackFieldContext = createContext<((field: View | null) => void) | null>(null);

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

/**
 * Keeps the tracked field visible. The editor shrinks this view to fit above the keyboard, so
 * `KeyboardAwareScrollView`, which pads its content by the keyboard's height, does not apply.
 */
export function ChooserScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const trackedFieldRef = useRef<View>(null);
  const visibleHeightRef = useRef(0);

  function revealTrackedField(): void {
    if (!contentRef.current) return;
    trackedFieldRef.current?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const bottom = y + height + SPACING.md;
      scrollViewRef.current?.scrollTo({ y: Math.max(0, bottom - visibleHeightRef.current) });
    });
  }

  function trackField(field: View | null): void {
    trackedFieldRef.current = field;
    revealTrackedField();
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    visibleHeightRef.current = nativeEvent.layout.height;
    revealTrackedField();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={handleLayout}
      onContentSizeChange={revealTrackedField}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={styles.scrollView}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <TrackFieldContext value={trackField}>{children}</TrackFieldContext>
      </View>
    </ScrollView>
  );
}
