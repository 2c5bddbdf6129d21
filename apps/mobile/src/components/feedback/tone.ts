import type { ColorToken } from '../../theme';

export type ColorPair = { background: ColorToken; foreground: ColorToken };

export const TONE_COLORS = {
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
  positive: { background: 'primaryContainer', foreground: 'primary' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  negative: { background: 'negativeContainer', foreground: 'negative' },
  onHero: { background: 'heroContainer', foreground: 'heroAccent' },
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TONE_COLORS;
