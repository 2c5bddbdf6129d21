import type { ReactElement } from 'react';
import {
  useController,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';
import type { SchemaForm } from './useSchemaForm';

export type FieldBinding<Value> = {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
  onBlur: () => void;
  ref: RefCallBack;
};

type ControlledFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> = {
  form: SchemaForm<Values, Output>;
  name: Name;
  /** Spreads `field` on any field component. */
  render: (field: FieldBinding<FieldPathValue<Values, Name>>) => ReactElement;
};

export function ControlledField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>({ form, name, render }: ControlledFieldProps<Values, Name, Output>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange, onBlur, ref } = field;
  return render({ value, onChange, onBlur, ref, error: fieldState.error?.message });
}
