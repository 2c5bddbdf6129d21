import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import {
  FONT_FAMILIES,
  getMaxFontScale,
  TYPOGRAPHY,
  useAppTheme,
  type ColorToken,
  type FontWeight,
  type TextVariant,
} from '../../theme';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorToken;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for figures in a column. */
  isTabular?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
