import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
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
    void Promise.allSettled([impactAsync(ImpactFeedbackStyle.Light)]);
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
