import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { AppTheme } from './appTheme';
import { applyOpacity } from './colors';
import { FONT_FAMILIES } from './typography';

const PAPER_FONTS = configureFonts({
  config: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal', letterSpacing: 0 },
});

/** Replaces every Material color, so that no default can appear in a Paper component. */
export function createPaperTheme({ isDark, colors }: AppTheme): MD3Theme {
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    fonts: PAPER_FONTS,
    colors: {
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      tertiary: colors.warning,
      onTertiary: colors.background,
      tertiaryContainer: colors.warningContainer,
      onTertiaryContainer: colors.warning,
      error: colors.negative,
      onError: colors.onNegative,
      errorContainer: colors.negativeContainer,
      onErrorContainer: colors.negative,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceMuted,
      // The calendar draws this color at 70% opacity, where textSecondary has too little contrast.
      onSurfaceVariant: colors.text,
      surfaceDisabled: applyOpacity(colors.text, 0.12),
      onSurfaceDisabled: applyOpacity(colors.text, 0.38),
      outline: colors.outlineStrong,
      outlineVariant: colors.outline,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.primaryContainer,
      shadow: colors.transparent,
      scrim: colors.scrim,
      backdrop: colors.scrim,
      elevation: {
        level0: colors.transparent,
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}
