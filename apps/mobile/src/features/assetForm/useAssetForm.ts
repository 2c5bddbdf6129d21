import { quantitySchema } from '@inventory/core';
import Joi from 'joi';
import {
  amountTextSchema,
  itemNameSchema,
  optionalAmountTextSchema,
  optionalDateSchema,
  optionalNotesSchema,
  optionalTextSchema,
  pastDateSchema,
  useSchemaForm,
  type SchemaForm,
} from '../../forms';
import type { AssetFormOutput, AssetFormValues } from './assetFormValues';

const assetFormSchema = Joi.object<AssetFormOutput>({
  name: itemNameSchema,
  unitPrice: amountTextSchema.messages({ 'string.empty': 'Enter what you paid.' }),
  purchaseDate: pastDateSchema.messages({ 'string.base': 'Pick a date or a rough age.' }),
  quantity: quantitySchema,
  merchant: optionalTextSchema,
  transactionId: optionalTextSchema,
  manualValue: optionalAmountTextSchema,
  room: optionalTextSchema,
  brand: optionalTextSchema,
  modelNumber: optionalTextSchema,
  serialNumber: optionalTextSchema,
  warrantyEndDate: optionalDateSchema,
  replacementCost: optionalAmountTextSchema,
  notes: optionalNotesSchema,
});

type AssetSchemaForm = SchemaForm<AssetFormValues, AssetFormOutput>;

export type FormSectionProps = { form: AssetSchemaForm };

export function useAssetForm(initialValues: AssetFormValues): AssetSchemaForm {
  const { purchaseDate } = initialValues;
  // A date that was saved in a time zone further east can still be in the future on this device.
  const schema = assetFormSchema.fork('purchaseDate', (dateSchema) =>
    purchaseDate === null ? dateSchema : dateSchema.allow(purchaseDate),
  );
  return useSchemaForm<AssetFormValues, AssetFormOutput>(schema, initialValues);
}
