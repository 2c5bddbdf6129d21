import { convertMinorToMajor, MAX_QUANTITY } from '@inventory/core';

import type { ReceiptRow } from '../rows/receiptRow';
import type { Entry, Side } from './entries';

/** `value` is `count` times a unit price, in major units. */
type ColumnProduct = { count: number; value: number };

/** A larger number that only divides the amount is more often a size or a department. */
const MAX_INFERRED_QUANTITY = 24;
/** The range of amount / (quantity x unit price) that a discount or a tax column explains. */
const ADJUSTED_RATIO = { min: 0.5, max: 1.3 };
/** In major units, for each unit: a printed unit price is rounded. */
const ROUNDING_TOLERANCE = 0.0051;

function isQuantity(value: number | null | undefined): value is number {
  return (
    typeof value === 'number' && Number.isInteger(value) && value >= 1 && value <= MAX_QUANTITY
  );
}

function dividesAmount(count: number | null | undefined, { amountMinor }: ReceiptRow): boolean {
  return isQuantity(count) && count <= MAX_INFERRED_QUANTITY && (amountMinor ?? 0) % count === 0;
}

/** Returns the quantity with which the unit price on `detailRow` gives the amount of `itemRow`. */
function deriveQuantity(detailRow: ReceiptRow, itemRow: ReceiptRow): number | undefined {
  const { kind, multiplier, hasName, amountMinor } = detailRow;
  const isBareAmount = !hasName && detailRow !== itemRow;
  const unitPriceMinor = multiplier?.unitPriceMinor ?? (isBareAmount ? amountMinor : null);
  if (kind !== 'text' || !unitPriceMinor) {
    return undefined;
  }
  const ratio = (itemRow.amountMinor ?? 0) / unitPriceMinor;
  return ratio === multiplier?.count || dividesAmount(ratio, itemRow) ? ratio : undefined;
}

function findDerivedQuantity(entry: Entry, side: Side): number | undefined {
  return entry[side].map((row) => deriveQuantity(row, entry.row)).find(isQuantity);
}

/** In "12.00 2" either number can be the quantity, so the one without cents comes first. */
function listColumnProducts({ columns, leadingNumber }: ReceiptRow): ColumnProduct[] {
  const counts = [
    ...columns.toSorted((first, second) => Number(first.hasCents) - Number(second.hasCents)),
    { value: leadingNumber ?? 0, hasCents: false },
  ];
  return counts
    .filter(({ value }) => isQuantity(value))
    .flatMap((count) =>
      columns
        .filter((price) => price !== count)
        .map((price) => ({ count: count.value, value: count.value * price.value })),
    );
}

/** Reads columns such as "2 14.99", in either order and among discount and tax columns. */
function findColumnQuantity(row: ReceiptRow, currency: string): number | undefined {
  const lastColumn = row.columns.at(-1);
  if (!lastColumn) {
    return undefined;
  }
  const amount = convertMinorToMajor(row.amountMinor ?? 0, currency);
  const products = listColumnProducts(row);
  const exactProduct = products.find(
    ({ count, value }) => Math.abs(value - amount) <= count * ROUNDING_TOLERANCE,
  );
  const adjustedProduct = products.find(
    ({ value }) => amount >= value * ADJUSTED_RATIO.min && amount <= value * ADJUSTED_RATIO.max,
  );
  // With one number left, it is the quantity, or a unit price whose quantity is illegible.
  const inferredCount = lastColumn.hasCents
    ? Number((amount / lastColumn.value).toFixed(4))
    : lastColumn.value;
  return (
    (exactProduct ?? adjustedProduct)?.count ??
    (dividesAmount(inferredCount, row) ? inferredCount : undefined)
  );
}

/** Leading numbers are quantities when most rows have one and they do not count the rows. */
function hasQuantityPrefixes(numbers: (number | null)[]): boolean {
  const isRowNumbering = numbers.length > 2 && numbers.every((value, index) => value === index + 1);
  return !isRowNumbering && numbers.filter((value) => value !== null).length > numbers.length / 2;
}

function findLeadingNumber({ row, above }: Entry): number | null {
  return (
    row.leadingNumber ??
    above.findLast(({ kind, leadingNumber }) => kind === 'text' && leadingNumber !== null)
      ?.leadingNumber ??
    null
  );
}

function getStatedQuantity({ kind, multiplier, statedQuantity }: ReceiptRow): number | null {
  return kind === 'discount' ? null : (multiplier?.count ?? statedQuantity);
}

/** Returns each entry's quantity. A weight or a length counts as one unit. */
export function listEntryQuantities(entries: Entry[], currency: string): number[] {
  const countDerivedQuantities = (side: Side): number =>
    entries.filter((entry) => findDerivedQuantity(entry, side)).length;
  const side =
    countDerivedQuantities('above') > countDerivedQuantities('below') ? 'above' : 'below';
  const leadingNumbers = entries.map(findLeadingNumber);
  const hasPrefixes = hasQuantityPrefixes(leadingNumbers);
  return entries.map((entry, index) => {
    const { row } = entry;
    const candidates = [
      deriveQuantity(row, row),
      getStatedQuantity(row),
      findColumnQuantity(row, currency),
      findDerivedQuantity(entry, side),
      ...entry[side].filter(({ hasName }) => !hasName).map(getStatedQuantity),
      hasPrefixes && dividesAmount(leadingNumbers[index], row) ? leadingNumbers[index] : null,
    ];
    return candidates.find(isQuantity) ?? 1;
  });
}
