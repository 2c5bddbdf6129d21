export { useAppTheme } from './appTheme';
export { AppThemeProvider } from './AppThemeProvider';
export { applyOpacity, type ColorToken } from './colors';
export { createThemedStyles } from './createThemedStyles';
export { MIN_TOUCH_SIZE } from './dimensions';
export * from './typography';
export { useAppFonts } from './useAppFonts';
export { useHasLargeText } from './useHasLargeText';
export { useNavigationTheme } from './useNavigationTheme';
