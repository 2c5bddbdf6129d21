import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, getMaxFontScale, TYPOGRAPHY, useAppTheme } from '../../theme';
import { FIELD_PADDING } from './FieldBox';

export type ThemedInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A borderless TextInput that fills its row. The parent draws the box and the focus state. */
export function ThemedInput({ style, ...inputProps }: ThemedInputProps): ReactElement {
  const { colors, isDark } = useAppTheme();
  const styles = useStyles();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={getMaxFontScale('input')}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  // No lineHeight: on iOS it moves the text of a single-line input off center.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: FIELD_PADDING,
    paddingVertical: spacing.sm,
    fontFamily: TYPOGRAPHY.input.fontFamily,
    fontSize: TYPOGRAPHY.input.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
