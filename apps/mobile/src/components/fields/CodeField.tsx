import { SIGN_IN_CODE_LENGTH } from '@inventory/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Text } from '../text/Text';
import { Field, type FieldProps } from './Field';
import { FieldBox } from './FieldBox';
import { ThemedInput, type ThemedInputProps } from './ThemedInput';
import { useInputFocus } from './useInputFocus';

type CodeFieldProps = FieldProps<string> &
  Pick<ThemedInputProps, 'ref' | 'autoFocus'> & {
    /** Called when the last digit is typed, pasted or autofilled. */
    onComplete?: (code: string) => void;
  };

/** One invisible input over six boxes, so that paste and autofill work. `label` is not drawn. */
export function CodeField({
  label,
  error,
  hint,
  value,
  onChange,
  onComplete,
  autoFocus,
  ref,
}: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const { isFocused, focusHandlers } = useInputFocus();
  const activeIndex = Math.min(value.length, SIGN_IN_CODE_LENGTH - 1);

  // There is no maxLength, which would cut a pasted "123 456" before its space is removed.
  function handleChangeText(text: string): void {
    const code = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    onChange(code);
    if (code.length === SIGN_IN_CODE_LENGTH && code !== value) {
      onComplete?.(code);
    }
  }

  return (
    <Field error={error} hint={hint}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_unused, index) => (
            <FieldBox
              key={index}
              isFocused={isFocused && index === activeIndex}
              hasError={error !== undefined}
              style={styles.box}
            >
              <Text variant="title">{value[index]}</Text>
            </FieldBox>
          ))}
        </View>
        <ThemedInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus={autoFocus}
          caretHidden
          {...focusHandlers}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, justifyContent: 'center', minHeight: 60 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
}));
