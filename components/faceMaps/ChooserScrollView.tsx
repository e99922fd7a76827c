import { createContext, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { SPACING } from '@/constants/tokens';

type FieldRef = RefObject<View | null>;

/** A field reports its ref on focus, and null on blur. */
export const FocusedFieldContext = createContext<((fieldRef: FieldRef | null) => void) | null>(
  null,
);

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

/**
 * Keeps the focused field visible. The editor shrinks this view to fit above the keyboard, so
 * `KeyboardAwareScrollView`, which pads its content by the keyboard's height, does not apply.
 */
export function ChooserScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<FieldRef>(null);

  function setFocusedField(fieldRef: FieldRef | null): void {
    focusedFieldRef.current = fieldRef;
  }

  function revealFocusedField({ nativeEvent }: LayoutChangeEvent): void {
    const visibleHeight = nativeEvent.layout.height;
    // Null for a field that was folded away while it had focus.
    const field = focusedFieldRef.current?.current;
    if (!field || !contentRef.current) return;
    field.measureLayout(contentRef.current, (_x, y, _width, height) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y + height + SPACING.md - visibleHeight) });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={revealFocusedField}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={styles.scrollView}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}
