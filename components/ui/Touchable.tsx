import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import type { ColorName } from '@/constants/palettes';
import { createHardShadow, PRESS_DURATION_MS, SHADOW_OFFSET } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  /** Gives the control a hard shadow, onto which it moves while it is pressed. */
  shadowColor?: ColorName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});

/** On Android, `impactAsync` drives the vibrator directly and ignores the touch feedback setting. */
function playTapHaptic(): Promise<void> {
  return Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
    : impactAsync(ImpactFeedbackStyle.Light);
}

function ShadowedPressable({
  shadowColor,
  style,
  ...pressableProps
}: TouchableProps & { shadowColor: ColorName }): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isPressed, setIsPressed] = useState(false);
  const offset = isPressed && !isMotionReduced ? SHADOW_OFFSET : 0;
  return (
    <AnimatedPressable
      {...pressableProps}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        {
          boxShadow: isPressed ? undefined : createHardShadow(colors[shadowColor]),
          transform: [{ translateX: offset }, { translateY: offset }],
          transitionProperty: 'transform',
          transitionDuration: PRESS_DURATION_MS,
        },
      ]}
    />
  );
}

/** The base of every pressable control: a role, pressed feedback and a light haptic. */
export function Touchable({
  onPress,
  shadowColor,
  style,
  role = 'button',
  ...pressableProps
}: TouchableProps): ReactElement {
  function handlePress(): void {
    // A device without a vibration motor rejects, which must not affect the action.
    void Promise.allSettled([playTapHaptic()]);
    onPress();
  }

  const sharedProps = { ...pressableProps, role, onPress: handlePress };
  const baseStyle = [style, pressableProps.disabled && styles.disabled];
  if (shadowColor) {
    return <ShadowedPressable {...sharedProps} shadowColor={shadowColor} style={baseStyle} />;
  }
  return (
    <Pressable {...sharedProps} style={({ pressed }) => [baseStyle, pressed && styles.pressed]} />
  );
}
