import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONE_COLORS, type Tone } from '@/components/ui/tones';
import { BORDER_WIDTHS, createHardShadow, RADII, SPACING } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  tone?: Tone;
  /** For use inside scrolling content. Otherwise it fills its parent and scrolls by itself. */
  isInline?: boolean;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  tile: {
    padding: SPACING.xl,
    marginBottom: SPACING.lg,
    borderWidth: BORDER_WIDTHS.heavy,
    borderRadius: RADII.card,
  },
  inlineTile: { padding: SPACING.lg, marginBottom: SPACING.sm },
  text: { maxWidth: 360 },
  actions: { maxWidth: '100%', gap: SPACING.md, marginTop: SPACING.md },
});

/** A whole-area message: empty, no results, error or success. */
export function EmptyState({
  icon,
  title,
  text,
  tone = 'primary',
  isInline = false,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const { content, background, border } = TONE_COLORS[tone];
  const tileColors = {
    backgroundColor: colors[background],
    borderColor: colors[border],
    boxShadow: createHardShadow(colors[border]),
  };
  const body = (
    <View style={styles.container}>
      <View style={[styles.tile, isInline && styles.inlineTile, tileColors]}>
        <Icon name={icon} size={isInline ? 36 : 56} color={content} />
      </View>
      <Text variant={isInline ? 'value' : 'name'} role="heading" isCentered style={styles.text}>
        {title}
      </Text>
      {text !== undefined && (
        <Text color="textSecondary" isCentered style={styles.text}>
          {text}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
  if (isInline) return body;
  return (
    <ScrollView
      contentContainerStyle={styles.scrollContent}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      {body}
    </ScrollView>
  );
}
