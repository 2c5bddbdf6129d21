import type { CreatePurchase, ExtractionResult } from '@inventory/core';
import type { StoredFile } from '../../uploads';
import { replaceCurrency } from './receiptRows';
import type { ReceiptFormOutput } from './useReceiptForm';

type Receipt = { result: ExtractionResult | undefined; files: readonly StoredFile[] };

export function getPrintedTotalMinor(
  result: ExtractionResult | undefined,
  currency: string,
): number | null {
  if (!result?.totalMinor) {
    return null;
  }
  const total = { amountMinor: result.totalMinor, currency: result.currency };
  return replaceCurrency(total, currency).amountMinor;
}

export function createReceiptMutation(
  { merchant, orderDate, currency, rows }: ReceiptFormOutput,
  { result, files }: Receipt,
  createUuid: () => string,
): CreatePurchase {
  const purchaseId = createUuid();
  return {
    type: 'createPurchase',
    purchase: {
      id: purchaseId,
      source: 'photo',
      merchant,
      orderDate,
      currency,
      transactionId: result?.transactionId ?? null,
      totalMinor: getPrintedTotalMinor(result, currency),
    },
    assets: rows.map(({ name, category, quantity, unitPrice, isCategorySelected }) => ({
      id: createUuid(),
      name,
      category,
      quantity,
      unitPriceMinor: replaceCurrency(unitPrice, currency).amountMinor,
      isCategoryCorrected: isCategorySelected,
    })),
    attachments: files.map((file) => ({ ...file, kind: 'receipt', parentId: purchaseId })),
  };
}
