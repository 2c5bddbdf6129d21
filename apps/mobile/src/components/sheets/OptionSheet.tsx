import type { ReactElement } from 'react';
import { Button } from '../buttons/Button';
import { ButtonRow } from '../buttons/ButtonRow';
import { BottomSheet, type SheetVisibilityProps } from './BottomSheet';
import { OptionList, type Option } from './OptionList';

type CommonProps<Value> = SheetVisibilityProps & {
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  /** Adds a search field with this placeholder. */
  searchPlaceholder?: string;
};

type OptionSheetProps<Value> = CommonProps<Value> & {
  value?: Value;
  onChange: (value: Value) => void;
};

/** A single choice. Selecting an option closes the sheet. */
export function OptionSheet<Value>({
  options,
  searchPlaceholder,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <BottomSheet
      {...sheetProps}
      isScrollable={false}
      isFullHeight={searchPlaceholder !== undefined}
    >
      <OptionList
        options={options}
        selectedValues={[value]}
        accessory="radio"
        searchPlaceholder={searchPlaceholder}
        onPress={(selectedValue) => {
          sheetProps.onClose();
          onChange(selectedValue);
        }}
      />
    </BottomSheet>
  );
}

type MultiOptionSheetProps<Value> = CommonProps<Value> & {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
};

/** A multiple choice. Each change applies at once. */
export function MultiOptionSheet<Value>({
  options,
  searchPlaceholder,
  values,
  onChange,
  ...sheetProps
}: MultiOptionSheetProps<Value>): ReactElement {
  function toggleValue(toggledValue: Value): void {
    const otherValues = values.filter((value) => value !== toggledValue);
    onChange(values.includes(toggledValue) ? otherValues : [...values, toggledValue]);
  }

  return (
    <BottomSheet
      {...sheetProps}
      isScrollable={false}
      isFullHeight={searchPlaceholder !== undefined}
      footer={
        <ButtonRow>
          <Button
            label="Clear"
            variant="neutral"
            isDisabled={values.length === 0}
            onPress={() => onChange([])}
          />
          <Button label="Done" onPress={sheetProps.onClose} />
        </ButtonRow>
      }
    >
      <OptionList
        options={options}
        selectedValues={values}
        accessory="checkbox"
        searchPlaceholder={searchPlaceholder}
        onPress={toggleValue}
      />
    </BottomSheet>
  );
}
