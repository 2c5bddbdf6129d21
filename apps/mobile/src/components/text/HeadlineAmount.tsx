import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getMaxFontScale, TYPOGRAPHY } from '../../theme';
import { useLayoutWidth } from '../layout/useLayoutWidth';
import { fitFontSize } from './fitFontSize';
import { Text, type TextProps } from './Text';

type HeadlineAmountProps = Pick<TextProps, 'color' | 'align' | 'accessibilityLabel' | 'testID'> & {
  /** `display` is for the hero, `amount` for a card and `section` for the center of a donut. */
  variant?: 'display' | 'amount' | 'section';
  children: string;
};

/** An amount that shrinks to the width of its parent column instead of being truncated. */
export function HeadlineAmount({
  variant = 'amount',
  children,
  ...textProps
}: HeadlineAmountProps): ReactElement {
  const { width, onLayout } = useLayoutWidth();
  const fontScale = Math.min(useWindowDimensions().fontScale, getMaxFontScale(variant));
  const baseStyle = TYPOGRAPHY[variant];
  const fontSize = fitFontSize(children, width, baseStyle.fontSize * fontScale);
  const fittedStyle = {
    fontSize,
    lineHeight: baseStyle.lineHeight * fontScale,
    letterSpacing: (baseStyle.letterSpacing * fontSize) / baseStyle.fontSize,
  };

  return (
    <View onLayout={onLayout} style={styles.container}>
      <Text {...textProps} variant={variant} allowFontScaling={false} style={fittedStyle}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
