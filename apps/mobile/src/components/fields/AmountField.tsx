import type { ReactElement } from 'react';
import { useFormatters } from '../../formatting/useFormatters';
import { TextField, type TextFieldProps } from './TextField';

type AmountFieldProps = Omit<TextFieldProps, 'type' | 'prefix'> & { currency: string };

/** `value` is the text as typed. `amountTextSchema` converts it to minor units. */
export function AmountField({ currency, ...fieldProps }: AmountFieldProps): ReactElement {
  const { formatAmountInput, getCurrencySymbol } = useFormatters();
  return (
    <TextField
      prefix={getCurrencySymbol(currency)}
      placeholder={formatAmountInput({ amountMinor: 0, currency })}
      inputMode="decimal"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
