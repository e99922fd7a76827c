import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import {
  configureFonts,
  DefaultTheme as PaperDefaultTheme,
  type MD3Theme,
} from 'react-native-paper';

import { PALETTES, type Palette, type ThemeName } from '@/constants/palettes';
import { FONT_FAMILIES, RADII } from '@/constants/tokens';

export interface Theme {
  name: ThemeName;
  isDark: boolean;
  colors: Palette;
  paper: MD3Theme;
  navigation: NavigationTheme;
}

function createTheme(name: ThemeName): Theme {
  const colors = PALETTES[name];
  const isDark = name === 'dark';
  return {
    name,
    isDark,
    colors,
    paper: {
      // Importing MD3DarkTheme would bundle all of Paper; the palette replaces the colours in use.
      ...PaperDefaultTheme,
      dark: isDark,
      roundness: RADII.control,
      fonts: configureFonts({
        config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
      }),
      colors: {
        ...PaperDefaultTheme.colors,
        ...colors,
        onBackground: colors.text,
        onSurface: colors.text,
        onSurfaceVariant: colors.textSecondary,
        inverseSurface: colors.text,
        inverseOnSurface: colors.background,
        backdrop: colors.scrim,
      },
    },
    navigation: {
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.outline,
        notification: colors.error,
      },
    },
  };
}

export const THEMES: Record<ThemeName, Theme> = {
  light: createTheme('light'),
  dark: createTheme('dark'),
  rose: createTheme('rose'),
};
