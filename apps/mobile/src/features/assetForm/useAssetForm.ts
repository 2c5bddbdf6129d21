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

export type FocusableSectionProps = FormSectionProps & { autoFocus: boolean };

export function useAssetForm(initialValues: AssetFormValues): AssetSchemaForm {
  return useSchemaForm<AssetFormValues, AssetFormOutput>(assetFormSchema, initialValues);
}
