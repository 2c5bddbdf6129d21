import { convertToMinor } from '../../amounts/amounts';
import { findMaximum, sumValues } from '../../collections';
import type { ItemRow } from '../../layouts/itemRow';
import { reconcileItems, type Reconciliation } from '../../reconcile/reconcile';
import type { ReceiptTotals } from '../fields/receiptTotals';
import { isPricedText, listAmounts, type ReceiptRow } from '../rows/receiptRow';
import { TOTAL_LABELS } from '../vocabulary';
import { proposeEntries, type Entry } from './entries';
import { listEntryNames } from './entryNames';
import { listEntryQuantities } from './entryQuantities';
import { findFoodMark, type FoodMark } from './foodMarks';
import { repairRows, type PaidRow } from './repairs';
import { removeVoidedRows } from './voids';

export type ReceiptItems = Reconciliation & { foodMarkByName: Map<string, FoodMark> };

/** @param productMinor - The quantity times the unit price, when the row prints one. */
type AmountReading = (entry: Entry, productMinor: number | null) => number | null;

/** The part of a receipt's sum that is still read when some prices are misread. */
const MIN_LEGIBLE_FRACTION = 0.3;

function subtractDiscounts({ amountMinor }: ReceiptRow, rowsBelow: ReceiptRow[]): number | null {
  const ownRows = rowsBelow.filter(({ line }) => !TOTAL_LABELS.matchesPart(line.key));
  const discountMinor = sumValues(listAmounts(ownRows, 'discount'));
  return amountMinor !== null && discountMinor <= amountMinor
    ? amountMinor - discountMinor
    : amountMinor;
}

/** The ways in which a till shows what was paid for an item. Only the totals tell them apart. */
const AMOUNT_READINGS: AmountReading[] = [
  ({ row, below }) =>
    subtractDiscounts(
      row,
      below.filter(({ isNegative }) => isNegative),
    ),
  ({ row }) => row.amountMinor,
  ({ row, below }) => subtractDiscounts(row, below),
  ({ row, below }) => (below.findLast(isPricedText) ?? row).amountMinor,
  ({ row }, productMinor) => productMinor ?? row.amountMinor,
];

function multiplyUnitPrice(row: ReceiptRow, quantity: number, currency: string): number | null {
  const unitPrice = row.line.amounts.at(-2);
  const unitPriceMinor = unitPrice && convertToMinor(unitPrice, currency);
  return unitPriceMinor ? unitPriceMinor * quantity : null;
}

function listReadings(entries: Entry[], body: ReceiptRow[], currency: string): PaidRow[][] {
  const names = listEntryNames(entries);
  const quantities = listEntryQuantities(entries, currency);
  const foodMarks = entries.map((entry) => findFoodMark(entry, body));
  return AMOUNT_READINGS.map((readAmount) =>
    entries.map((entry, index) => ({
      name: names[index] ?? '',
      quantity: quantities[index] ?? 1,
      amountMinor: readAmount(
        entry,
        multiplyUnitPrice(entry.row, quantities[index] ?? 1, currency),
      ),
      foodMark: foodMarks[index] ?? 'none',
    })),
  );
}

function convertToItemRow({ name, quantity, amountMinor }: PaidRow): ItemRow {
  const prices = amountMinor === null ? [] : [{ amountMinor, basis: 'lineTotal' as const }];
  return { name, quantity, prices, discountMinor: 0 };
}

function calculateDeviation(rows: PaidRow[], { expectedSumsMinor }: ReceiptTotals): number {
  const sumMinor = sumValues(rows.map(({ amountMinor }) => amountMinor ?? 0));
  return Math.min(...expectedSumsMinor.map((expectedMinor) => Math.abs(sumMinor - expectedMinor)));
}

/** Returns the reading that adds up, after at most one repair, or else the nearest one. */
function selectReading(readings: PaidRow[][], totals: ReceiptTotals): PaidRow[] {
  const legibleReadings = readings.filter((rows) => rows.every((row) => row.amountMinor !== null));
  const nearest = findMaximum(legibleReadings, (rows) => -calculateDeviation(rows, totals)) ?? [];
  const { confirmedSumMinor } = totals;
  if (calculateDeviation(nearest, totals) === 0 || confirmedSumMinor === null) {
    return nearest;
  }
  return readings.map((rows) => repairRows(rows, confirmedSumMinor)).find(Boolean) ?? nearest;
}

/** Among several items, a last one that costs as much as all of them is a misread subtotal. */
function removeMisreadSubtotal(body: ReceiptRow[], totals: ReceiptTotals): ReceiptRow[] {
  const amounts = listAmounts(body, 'text');
  const lastMinor = amounts.pop() ?? 0;
  const netMinor = sumValues(amounts) - sumValues(listAmounts(body, 'discount'));
  const isSubtotal =
    totals.expectedSumsMinor.includes(lastMinor) && netMinor > lastMinor * MIN_LEGIBLE_FRACTION;
  return isSubtotal ? body.slice(0, body.findLastIndex(isPricedText)) : body;
}

export function readReceiptItems(
  body: ReceiptRow[],
  totals: ReceiptTotals,
  currency: string,
): ReceiptItems {
  const itemRows = removeMisreadSubtotal(removeVoidedRows(body), totals);
  const readings = proposeEntries(itemRows).flatMap((entries) =>
    listReadings(entries, body, currency),
  );
  const rows = selectReading(readings, totals);
  return {
    ...reconcileItems(rows.length > 0 ? [rows.map(convertToItemRow)] : [], totals),
    foodMarkByName: new Map(rows.map(({ name, foodMark }) => [name, foodMark])),
  };
}
