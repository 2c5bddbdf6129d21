import { quantitySchema } from '@inventory/core';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  AmountField,
  FieldRow,
  QuantityStepper,
  TextField,
  type SheetVisibilityProps,
} from '../../components';
import { useFormatters } from '../../formatting';
import {
  amountTextSchema,
  ControlledField,
  itemNameSchema,
  SchemaFormSheet,
  useSchemaForm,
} from '../../forms';
import { SuggestedCategoryField } from '../assetForm/SuggestedCategoryField';
import { replaceCurrency, type ReceiptRow } from './receiptRows';

type RowFields = Omit<ReceiptRow, 'unitPrice'> & { currency: string };
type RowValues = RowFields & { unitPrice: string };
type RowOutput = RowFields & { unitPrice: number };

const rowSchema = Joi.object<RowOutput>({
  name: itemNameSchema,
  unitPrice: amountTextSchema,
  quantity: quantitySchema,
});

type ReceiptRowSheetProps = SheetVisibilityProps & {
  /** Read once, on mount. */
  row: ReceiptRow;
  merchant: string;
  currency: string;
  onSave: (row: ReceiptRow) => void;
};

export function ReceiptRowSheet({
  row,
  merchant,
  currency,
  onSave,
  ...sheetProps
}: ReceiptRowSheetProps): ReactElement {
  const { formatAmountInput } = useFormatters();
  const form = useSchemaForm<RowValues, RowOutput>(rowSchema, {
    ...row,
    currency,
    unitPrice: row.unitPrice ? formatAmountInput(replaceCurrency(row.unitPrice, currency)) : '',
  });
  const [name, category, isCategorySelected] = useWatch({
    control: form.control,
    name: ['name', 'category', 'isCategorySelected'],
  });
  const isNewRow = row.name === '';

  function saveRow({ unitPrice, currency, ...fields }: RowOutput): void {
    onSave({ ...fields, unitPrice: { amountMinor: unitPrice, currency } });
  }

  return (
    <SchemaFormSheet
      {...sheetProps}
      title={isNewRow ? 'Add item' : 'Edit item'}
      form={form}
      focusedField={isNewRow ? 'name' : undefined}
      submitLabel="Done"
      onSave={saveRow}
    >
      <ControlledField
        form={form}
        name="name"
        render={(field) => (
          <TextField
            {...field}
            label="Name"
            placeholder="What is it?"
            onNext={() => form.setFocus('unitPrice')}
          />
        )}
      />
      <FieldRow isSecondNarrow>
        <ControlledField
          form={form}
          name="unitPrice"
          render={(field) => <AmountField {...field} label="Price each" currency={currency} />}
        />
        <ControlledField
          form={form}
          name="quantity"
          render={(field) => <QuantityStepper {...field} label="Quantity" />}
        />
      </FieldRow>
      <SuggestedCategoryField
        name={name}
        merchant={merchant}
        category={category}
        isCategorySelected={isCategorySelected}
        initialValues={row}
        onChange={(newCategory, isSelected) => {
          form.setValue('isCategorySelected', isSelected);
          form.setValue('category', newCategory, { shouldDirty: isSelected });
        }}
      />
    </SchemaFormSheet>
  );
}
