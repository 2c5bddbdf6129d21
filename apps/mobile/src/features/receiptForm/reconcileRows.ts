import type { ExtractionResult, Money } from '@inventory/core';
import { calculateRowTotalMinor, replaceCurrency, type ReceiptRow } from './receiptRows';

export type Reconciliation = {
  printedField: 'subtotal' | 'total';
  printedAmount: Money;
  /** The sum of the rows minus `printedAmount`. */
  differenceMinor: number;
};

/**
 * Compares the sum of all rows, excluded ones too, with the printed amount that it equals, or
 * else with the first that exists. Returns undefined when neither amount was read.
 */
export function reconcileRows(
  rows: readonly ReceiptRow[],
  currency: string,
  result: Pick<ExtractionResult, 'currency' | 'subtotalMinor' | 'totalMinor'>,
): Reconciliation | undefined {
  const sumMinor = rows.reduce((sum, row) => sum + calculateRowTotalMinor(row, currency), 0);
  const candidates = (['subtotal', 'total'] as const).flatMap((printedField) => {
    const amountMinor = result[`${printedField}Minor`];
    if (amountMinor === null) {
      return [];
    }
    const printedAmount = replaceCurrency({ amountMinor, currency: result.currency }, currency);
    return { printedField, printedAmount, differenceMinor: sumMinor - printedAmount.amountMinor };
  });
  return candidates.find(({ differenceMinor }) => differenceMinor === 0) ?? candidates[0];
}
