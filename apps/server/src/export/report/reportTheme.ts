import type { TextStyle } from './typesetter';

/** The app's light palette. */
export const COLORS = {
  text: '#14201B',
  textSecondary: '#5C6660',
  background: '#F6F5F1',
  outline: '#E4E2DA',
  primary: '#0E6B4C',
  primaryContainer: '#DDEFE5',
  warning: '#7F5100',
  heroStart: '#0B3D2E',
  heroEnd: '#0F5A42',
  onHero: '#FFFFFF',
  onHeroSecondary: '#B5D6C7',
};

// Lengths are in points.
export const PAGE_MARGIN = 40;
export const FOOTER_HEIGHT = 54;
export const SECTION_GAP = 20;
export const CELL_PADDING = 8;
export const CORNER_RADIUS = 7;

export const TEXT_STYLES = {
  display: { weight: 'semibold', size: 28, lineHeight: 36, color: COLORS.onHero },
  heroBody: { weight: 'semibold', size: 10.5, lineHeight: 15, color: COLORS.onHero },
  heroSubtitle: { weight: 'regular', size: 12, lineHeight: 18, color: COLORS.onHeroSecondary },
  heroCaption: { weight: 'regular', size: 8, lineHeight: 13, color: COLORS.onHeroSecondary },
  figure: { weight: 'semibold', size: 19, lineHeight: 28, color: COLORS.text },
  title: { weight: 'semibold', size: 14, lineHeight: 22, color: COLORS.text },
  section: { weight: 'semibold', size: 10.5, lineHeight: 14, color: COLORS.primary },
  body: { weight: 'regular', size: 9.5, lineHeight: 14, color: COLORS.text },
  bodyStrong: { weight: 'semibold', size: 9.5, lineHeight: 14, color: COLORS.text },
  caption: { weight: 'regular', size: 8, lineHeight: 12, color: COLORS.textSecondary },
  captionStrong: { weight: 'semibold', size: 8, lineHeight: 12, color: COLORS.textSecondary },
  proof: { weight: 'semibold', size: 8, lineHeight: 12, color: COLORS.primary },
  warning: { weight: 'regular', size: 8, lineHeight: 12, color: COLORS.warning },
} satisfies Record<string, TextStyle>;
