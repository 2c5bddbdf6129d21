import { MAX_QUANTITY } from '@inventory/core';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../buttons/IconButton';
import { Field, type FieldProps } from './Field';
import { FieldBox } from './FieldBox';
import { ThemedInput, type ThemedInputProps } from './ThemedInput';
import { useInputFocus } from './useInputFocus';

type QuantityStepperProps = FieldProps<number> &
  Pick<ThemedInputProps, 'ref'> & { maxQuantity?: number; onBlur?: () => void };

/**
 * The buttons stay within 1 and `maxQuantity`. A typed number is passed on as it is, and an empty
 * input as 0, so that the form's schema reports it.
 */
export function QuantityStepper({
  label,
  error,
  hint,
  value,
  onChange,
  maxQuantity = MAX_QUANTITY,
  onBlur,
  ref,
}: QuantityStepperProps): ReactElement {
  const { isFocused, focusHandlers } = useInputFocus(onBlur);
  return (
    <Field label={label} error={error} hint={hint}>
      <FieldBox isFocused={isFocused} hasError={error !== undefined}>
        <IconButton
          icon={Minus}
          variant={value > 1 ? 'accent' : 'plain'}
          accessibilityLabel="Decrease quantity"
          isDisabled={value <= 1}
          onPress={() => onChange(Math.min(value - 1, maxQuantity))}
        />
        <ThemedInput
          ref={ref}
          aria-label={label}
          value={value === 0 ? '' : String(value)}
          onChangeText={(text) => onChange(Number(text.replace(/\D/g, '')))}
          inputMode="numeric"
          enterKeyHint="done"
          maxLength={String(MAX_QUANTITY).length}
          selectTextOnFocus
          {...focusHandlers}
          style={styles.input}
        />
        <IconButton
          icon={Plus}
          variant={value < maxQuantity ? 'accent' : 'plain'}
          accessibilityLabel="Increase quantity"
          isDisabled={value >= maxQuantity}
          onPress={() => onChange(value + 1)}
        />
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({ input: { paddingHorizontal: 0, textAlign: 'center' } });
