import type { Category } from '@inventory/core';
import { createContext, use } from 'react';
import {
  DARK_CATEGORY_COLORS,
  DARK_COLORS,
  LIGHT_CATEGORY_COLORS,
  LIGHT_COLORS,
  type ColorToken,
} from './colors';
import { RADIUS, SPACING } from './dimensions';

export type AppTheme = {
  isDark: boolean;
  colors: Record<ColorToken, string>;
  categoryColors: Record<Category, string>;
  spacing: typeof SPACING;
  radius: typeof RADIUS;
};

export const LIGHT_THEME: AppTheme = {
  isDark: false,
  colors: LIGHT_COLORS,
  categoryColors: LIGHT_CATEGORY_COLORS,
  spacing: SPACING,
  radius: RADIUS,
};

export const DARK_THEME: AppTheme = {
  ...LIGHT_THEME,
  isDark: true,
  colors: DARK_COLORS,
  categoryColors: DARK_CATEGORY_COLORS,
};

export const AppThemeContext = createContext(LIGHT_THEME);

export function useAppTheme(): AppTheme {
  return use(AppThemeContext);
}
