import { StatusBar } from 'expo-status-bar';
import {
  createContext,
  useDeferredValue,
  useEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { PaperProvider, ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import type { Palette, ThemeName } from '@/constants/palettes';
import { THEMES, type Theme } from '@/constants/themes';
import { useServices } from '@/contexts/ServicesContext';
import { useRequiredContext } from '@/contexts/useRequiredContext';

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({
  themeName,
  children,
}: {
  themeName: ThemeName;
  children: ReactNode;
}): ReactElement {
  const { device } = useServices();
  const theme = THEMES[themeName];

  useEffect(() => {
    void device.setAppearance(theme.isDark ? 'dark' : 'light', theme.colors.background);
  }, [device, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <PaperProvider theme={theme.paper}>{children}</PaperProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeContext');
}

/** While `isHidden`, its subtree takes a new theme after the visible screen has rendered it. */
export function DeferredThemeProvider({
  isHidden,
  children,
}: {
  isHidden: boolean;
  children: ReactNode;
}): ReactElement {
  const currentTheme = useTheme();
  const deferredTheme = useDeferredValue(currentTheme);
  const theme = isHidden ? deferredTheme : currentTheme;
  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={theme.paper}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}

/** Returns a hook that gives the style sheet for the current palette. Each is built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const styleSheets = new Map<Palette, Styles>();
  function getStyleSheet(colors: Palette): Styles {
    const styleSheet = styleSheets.get(colors) ?? StyleSheet.create(buildStyles(colors));
    styleSheets.set(colors, styleSheet);
    return styleSheet;
  }
  return function useStyles() {
    'use no memo';
    return getStyleSheet(useTheme().colors);
  };
}
