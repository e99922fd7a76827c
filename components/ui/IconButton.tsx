import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/palettes';
import { BORDER_WIDTHS, CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII } from '@/constants/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';

interface IconBoxProps {
  icon: IconName;
  color?: ColorName;
  isOutlined?: boolean;
}

interface IconButtonProps extends IconBoxProps {
  accessibilityLabel: string;
  onPress: () => void;
  isDisabled?: boolean;
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    backgroundColor: colors.surface,
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: colors.outline,
    borderRadius: RADII.control,
  },
}));

/** The appearance of an icon button without its press handling, as the trigger of a `Menu`. */
export function IconBox({ icon, color, isOutlined }: IconBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isOutlined && styles.outlined]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

export function IconButton({
  accessibilityLabel,
  onPress,
  isDisabled,
  ...boxProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} disabled={isDisabled}>
      <IconBox {...boxProps} />
    </Touchable>
  );
}
