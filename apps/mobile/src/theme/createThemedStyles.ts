import { StyleSheet } from 'react-native';
import { DARK_THEME, LIGHT_THEME, useAppTheme, type AppTheme } from './appTheme';

/** Creates one style sheet per theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: AppTheme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(defineStyles(DARK_THEME));
  return function useStyles() {
    return useAppTheme().isDark ? darkStyles : lightStyles;
  };
}
