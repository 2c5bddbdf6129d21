import type { ReactElement } from 'react';
import { CurrencySheet } from '../sheets/CurrencySheet';
import { useSheet } from '../sheets/useSheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

export function CurrencyField({
  value,
  onChange,
  ...fieldProps
}: FieldProps<string>): ReactElement {
  const sheet = useSheet();
  return (
    <>
      <PickerField {...fieldProps} valueText={value} onPress={sheet.open} />
      <CurrencySheet {...sheet.props} title={fieldProps.label} value={value} onChange={onChange} />
    </>
  );
}
