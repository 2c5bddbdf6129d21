import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { createThemedStyles } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { Chip } from '../controls/Chip';
import { ChipRow } from '../controls/ChipRow';
import { Text } from '../text/Text';
import { Field, type FieldProps } from './Field';
import { FIELD_PADDING, FieldBox } from './FieldBox';
import { filterSuggestions } from './filterSuggestions';
import { ThemedInput, type ThemedInputProps } from './ThemedInput';
import { useInputFocus } from './useInputFocus';

const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

const INPUT_PROPS_BY_TYPE = {
  text: {},
  // iOS pairs a saved password with the field whose content type is `username`.
  email: {
    ...VERBATIM_INPUT_PROPS,
    inputMode: 'email',
    autoComplete: 'email',
    textContentType: 'username',
  },
  password: { ...VERBATIM_INPUT_PROPS, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM_INPUT_PROPS, autoComplete: 'new-password' },
  /** A serial number, a model number or a transaction ID. */
  identifier: { autoCapitalize: 'characters', autoCorrect: false },
  multiline: { multiline: true, enterKeyHint: 'enter' },
} satisfies Record<string, ThemedInputProps>;

export type TextFieldProps = FieldProps<string> &
  Omit<ThemedInputProps, 'value' | 'onChange' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'> & {
    /** Selects the keyboard, the autofill hint and the capitalization. */
    type?: keyof typeof INPUT_PROPS_BY_TYPE;
    /** Fixed text before the value. */
    prefix?: string;
    /** Earlier entries. Those that match the value are offered under the field. */
    suggestions?: readonly string[];
    onBlur?: () => void;
    /** Labels the return key "next", and keeps the keyboard open when it is pressed. */
    onNext?: () => void;
  };

export function TextField({
  label,
  error,
  hint,
  value,
  onChange,
  type = 'text',
  prefix,
  suggestions = [],
  onBlur,
  onNext,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { isFocused, hasBeenFocused, focusHandlers } = useInputFocus(onBlur);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const isPassword = type === 'password' || type === 'newPassword';
  // Suggestions stay after a blur, so that the form does not move under the press that caused it.
  const matchingSuggestions = hasBeenFocused ? filterSuggestions(suggestions, value) : [];

  return (
    <Field label={label} error={error} hint={hint}>
      <FieldBox isFocused={isFocused} hasError={error !== undefined}>
        {prefix !== undefined && (
          <Text variant="input" color="textSecondary" style={styles.prefix}>
            {prefix}
          </Text>
        )}
        <ThemedInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={value}
          onChangeText={onChange}
          secureTextEntry={isPassword && !isPasswordVisible}
          enterKeyHint={onNext ? 'next' : 'done'}
          submitBehavior={onNext && 'submit'}
          onSubmitEditing={onNext}
          {...focusHandlers}
          {...INPUT_PROPS_BY_TYPE[type]}
          {...inputProps}
          style={[
            type === 'multiline' && styles.multilineInput,
            prefix !== undefined && styles.prefixedInput,
          ]}
        />
        {isPassword && (
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            variant="plain"
            accessibilityLabel={isPasswordVisible ? 'Hide password' : 'Show password'}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        )}
      </FieldBox>
      {matchingSuggestions.length > 0 && (
        <ChipRow>
          {matchingSuggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => onChange(suggestion)} />
          ))}
        </ChipRow>
      )}
    </Field>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  prefix: { paddingLeft: FIELD_PADDING },
  prefixedInput: { paddingLeft: spacing.xs },
  multilineInput: { minHeight: 104, paddingVertical: FIELD_PADDING, verticalAlign: 'top' },
}));
