import type { Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useAppTheme } from './appTheme';
import { FONT_FAMILIES } from './typography';

const NAVIGATION_FONTS: Theme['fonts'] = {
  regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
  medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
  bold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
  heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
};

/** Returns the `theme` prop of `NavigationContainer`. */
export function useNavigationTheme(): Theme {
  const { isDark, colors } = useAppTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: NAVIGATION_FONTS,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.outline,
        notification: colors.negative,
      },
    }),
    [isDark, colors],
  );
}
