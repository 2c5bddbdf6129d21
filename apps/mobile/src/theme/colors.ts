import type { Category } from '@inventory/core';

export const LIGHT_COLORS = {
  background: '#F6F5F1',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEBE5',
  outline: '#E4E2DA',
  outlineStrong: '#848D88',
  text: '#14201B',
  textSecondary: '#5C6660',
  primary: '#0E6B4C',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DDEFE5',
  heroStart: '#0B3D2E',
  heroEnd: '#0F5A42',
  heroContainer: '#FFFFFF1F',
  onHero: '#FFFFFF',
  onHeroSecondary: '#B5D6C7',
  heroAccent: '#9BEBC0',
  positive: '#0E7049',
  negative: '#B3372A',
  onNegative: '#FFFFFF',
  negativeContainer: '#FBE6E2',
  warning: '#7F5100',
  warningContainer: '#FCEFD2',
  pressed: '#14201B1A',
  scrim: '#00000085',
  photoBackdrop: '#0B0A09',
  transparent: '#00000000',
};

export type ColorToken = keyof typeof LIGHT_COLORS;

export const DARK_COLORS: Record<ColorToken, string> = {
  background: '#0C110F',
  surface: '#171E1B',
  surfaceMuted: '#222B27',
  outline: '#28322D',
  outlineStrong: '#66736D',
  text: '#EEF3F0',
  textSecondary: '#9AA8A1',
  primary: '#6FDCA6',
  onPrimary: '#06281B',
  primaryContainer: '#16352A',
  heroStart: '#0A2219',
  heroEnd: '#10402F',
  heroContainer: '#FFFFFF1F',
  onHero: '#FFFFFF',
  onHeroSecondary: '#A5C7B8',
  heroAccent: '#9BEBC0',
  positive: '#6FDCA6',
  negative: '#FF9485',
  onNegative: '#2B0B06',
  negativeContainer: '#3A1E1A',
  warning: '#F3C567',
  warningContainer: '#352A12',
  pressed: '#EEF3F024',
  scrim: '#000000A3',
  photoBackdrop: '#0B0A09',
  transparent: '#00000000',
};

export const LIGHT_CATEGORY_COLORS: Record<Category, string> = {
  electronics: '#3563D9',
  home: '#C2621B',
  vehicle: '#4C6378',
  clothing: '#8450D0',
  office: '#0B8294',
  sports: '#23894D',
  toys: '#D0433A',
  books: '#8A5F3C',
  pets: '#6B8212',
  beauty: '#C53D85',
  jewelry: '#A37A00',
  other: '#6B726E',
};

export const DARK_CATEGORY_COLORS: Record<Category, string> = {
  electronics: '#86A8FF',
  home: '#F5A566',
  vehicle: '#A3B8CC',
  clothing: '#BE9BF5',
  office: '#5FCFDF',
  sports: '#6ED699',
  toys: '#FF9188',
  books: '#D4AB87',
  pets: '#B9D15E',
  beauty: '#F78FC4',
  jewelry: '#EBC654',
  other: '#AEB6B1',
};

/**
 * Returns `hexColor` in rgba() form, the only translucent form that echarts splits into an SVG color
 * and an opacity.
 * @param hexColor - An opaque color in the form #RRGGBB.
 * @param opacity - A fraction from 0 to 1.
 */
export function applyOpacity(hexColor: string, opacity: number): string {
  const channels = [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
  return `rgba(${channels.join(', ')}, ${opacity})`;
}
