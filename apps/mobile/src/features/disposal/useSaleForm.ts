import { quantitySchema, type CalendarDate, type PricedAsset } from '@inventory/core';
import Joi from 'joi';
import {
  amountTextSchema,
  createDisposalDateSchema,
  optionalNotesSchema,
  useSheetForm,
  type SchemaForm,
} from '../../forms';

type SaleValues = {
  saleTotal: string;
  currency: string;
  saleDate: CalendarDate | null;
  quantity: number;
  buyerNote: string;
};

export type SaleOutput = {
  /** Minor units of `currency`, for the whole `quantity`. */
  saleTotal: number;
  currency: string;
  saleDate: CalendarDate;
  quantity: number;
  buyerNote: string | null;
};

export type SaleForm = SchemaForm<SaleValues, SaleOutput>;

export function useSaleForm(
  { currency, quantity, purchaseDate }: PricedAsset,
  initialDate: CalendarDate,
  isOpen: boolean,
): SaleForm {
  const schema = Joi.object<SaleOutput>({
    saleTotal: amountTextSchema,
    saleDate: createDisposalDateSchema(purchaseDate),
    quantity: quantitySchema.max(quantity),
    buyerNote: optionalNotesSchema,
  });
  const initialValues = { saleTotal: '', currency, saleDate: initialDate, quantity, buyerNote: '' };
  return useSheetForm<SaleValues, SaleOutput>(schema, initialValues, isOpen);
}
