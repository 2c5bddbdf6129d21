// Each weight is its own family, because Android does not select a loaded font by fontWeight.
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export type FontWeight = keyof typeof FONT_FAMILIES;

const { regular, medium, semibold, bold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  display: { fontFamily: bold, fontSize: 42, lineHeight: 48, letterSpacing: -1.4 },
  amount: { fontFamily: bold, fontSize: 36, lineHeight: 44, letterSpacing: -1.1 },
  headline: { fontFamily: bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.8 },
  title: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  section: { fontFamily: semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  input: { fontFamily: regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  control: { fontFamily: medium, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
  label: { fontFamily: medium, fontSize: 11, lineHeight: 14, letterSpacing: 0 },
};

export type TextVariant = keyof typeof TYPOGRAPHY;

const MAX_BODY_FONT_SCALE = 2;
const MAX_HEADING_FONT_SCALE = 1.4;

/** Headings scale less than body text, as they do on both platforms, so that a word fits a line. */
export function getMaxFontScale(variant: TextVariant): number {
  const isHeading = TYPOGRAPHY[variant].fontSize >= TYPOGRAPHY.title.fontSize;
  return isHeading ? MAX_HEADING_FONT_SCALE : MAX_BODY_FONT_SCALE;
}
