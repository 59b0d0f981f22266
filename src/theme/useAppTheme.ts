import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from './roles';

export const AppThemeContext = createContext(LIGHT_THEME);

export function useAppTheme(): Theme {
  return useContext(AppThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme. Each sheet is built once. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Theme['colors']) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_THEME.colors));
  const darkStyles = StyleSheet.create(createStyles(DARK_THEME.colors));
  return function useStyles() {
    return useAppTheme().isDark ? darkStyles : lightStyles;
  };
}
