import type { ReactElement } from 'react';
import type { Option } from '../sheets/OptionList';
import { OptionSheet } from '../sheets/OptionSheet';
import { useSheet } from '../sheets/useSheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

type SelectFieldProps<Value> = FieldProps<Value> & {
  options: readonly Option<Value>[];
  /** Shown while no option has `value`. */
  placeholder?: string;
};

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const sheet = useSheet();
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField {...fieldProps} valueText={selectedOption?.label} onPress={sheet.open} />
      <OptionSheet
        {...sheet.props}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
