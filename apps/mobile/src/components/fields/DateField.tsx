import type { CalendarDate } from '@inventory/core';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../formatting/useFormatters';
import { useLayoutWidth } from '../layout/useLayoutWidth';
import { DateSheet } from '../sheets/DateSheet';
import { useSheet } from '../sheets/useSheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

// A narrower field needs the icon's width for the date.
const MIN_WIDTH_FOR_ICON = 164;

type DateFieldProps = FieldProps<CalendarDate | null> & {
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  placeholder?: string;
  /** Replaces the formatted date. */
  valueText?: string;
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
};

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  placeholder = 'Pick a date',
  valueText,
  isClearable = false,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { formatRelativeDate } = useFormatters();
  const { width, onLayout } = useLayoutWidth();
  const sheet = useSheet();

  return (
    <View onLayout={onLayout}>
      <PickerField
        {...fieldProps}
        valueText={value === null ? undefined : (valueText ?? formatRelativeDate(value))}
        placeholder={placeholder}
        icon={width >= MIN_WIDTH_FOR_ICON ? CalendarIcon : null}
        onPress={sheet.open}
        onClear={isClearable && value !== null ? () => onChange(null) : undefined}
      />
      <DateSheet
        {...sheet.props}
        title={fieldProps.label}
        value={value}
        minDate={minDate}
        maxDate={maxDate}
        onChange={onChange}
      />
    </View>
  );
}
