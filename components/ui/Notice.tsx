import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONE_COLORS, type Tone } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/Touchable';
import { BORDER_WIDTHS, MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

interface NoticeProps {
  tone: Tone;
  text: string;
  icon?: IconName;
  /** Makes the whole notice a button with a chevron. */
  onPress?: () => void;
  /** A control at the trailing edge, such as a dismiss button. */
  trailing?: ReactNode;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: BORDER_WIDTHS.regular,
    borderRadius: RADII.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  touchable: { minHeight: MIN_TOUCH_SIZE },
  text: { flex: 1 },
});

export function Notice({
  tone,
  text,
  icon = 'information',
  onPress,
  trailing,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { content, background, border } = TONE_COLORS[tone];
  const body = (
    <>
      <Icon name={icon} size={20} color={content} />
      <Text variant={onPress ? 'secondaryStrong' : 'secondary'} color={content} style={styles.text}>
        {text}
      </Text>
    </>
  );
  return (
    <View
      style={[styles.notice, { backgroundColor: colors[background], borderColor: colors[border] }]}
    >
      {onPress ? (
        <Touchable aria-label={text} onPress={onPress} style={[styles.content, styles.touchable]}>
          {body}
          <Icon name="chevron-right" color={content} />
        </Touchable>
      ) : (
        <View aria-live="polite" style={styles.content}>
          {body}
        </View>
      )}
      {trailing}
    </View>
  );
}
