import { addMonths, type CalendarDate } from '@inventory/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Chip, ChipRow, DateField, Field, FieldRow, QuantityStepper } from '../../components';
import { ControlledField } from '../../forms';
import { useToday } from '../../session';
import { describeDuration, describeRoughAge } from '../asset/describeAge';
import type { FormSectionProps } from './useAssetForm';

const ROUGH_AGE_MONTH_COUNTS = [6, 12, 24, 36, 60, 120, 240];

export function PurchaseDateSection({ form }: FormSectionProps): ReactElement {
  const today = useToday();
  const { control } = form;
  const { field: dateField, fieldState } = useController({ control, name: 'purchaseDate' });
  const { field: isEstimatedField } = useController({ control, name: 'isPurchaseDateEstimated' });
  const estimatedDate = isEstimatedField.value ? dateField.value : null;
  const selectedAgeText = estimatedDate ? describeRoughAge(estimatedDate, today) : undefined;

  function selectDate(date: CalendarDate | null, { isEstimated }: { isEstimated: boolean }): void {
    isEstimatedField.onChange(isEstimated);
    dateField.onChange(date);
  }

  function renderAgeChip(monthCount: number): ReactElement {
    const date = addMonths(today, -monthCount);
    const ageText = describeRoughAge(date, today);
    return (
      <Chip
        key={monthCount}
        label={describeDuration(monthCount)}
        accessibilityLabel={ageText}
        isSelected={ageText === selectedAgeText}
        onPress={() => selectDate(date, { isEstimated: true })}
      />
    );
  }

  return (
    <>
      <FieldRow isSecondNarrow>
        <DateField
          label="Purchase date"
          value={dateField.value}
          valueText={selectedAgeText}
          error={fieldState.error?.message}
          maxDate={today}
          onChange={(date) => selectDate(date, { isEstimated: false })}
        />
        <ControlledField
          form={form}
          name="quantity"
          render={(field) => <QuantityStepper {...field} label="Quantity" />}
        />
      </FieldRow>
      <Field label="Or about how long ago?">
        <ChipRow>{ROUGH_AGE_MONTH_COUNTS.map(renderAgeChip)}</ChipRow>
      </Field>
    </>
  );
}
