import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { ICON_CODE_POINTS, ICON_FONT_FAMILY } from '@/constants/icons';
import type { ColorName } from '@/constants/palettes';
import { useTheme } from '@/contexts/ThemeContext';

export type IconName = keyof typeof ICON_CODE_POINTS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the accessible name. */
export function Icon({ name, size = 24, color = 'primary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={{ fontFamily: ICON_FONT_FAMILY, fontSize: size, color: colors[color] }}
    >
      {String.fromCodePoint(ICON_CODE_POINTS[name])}
    </Text>
  );
}
