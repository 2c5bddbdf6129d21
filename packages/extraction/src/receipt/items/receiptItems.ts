import { findMaximum, sumValues } from '../../collections';
import type { ItemRow } from '../../layouts/itemRow';
import { reconcileItems, type Reconciliation } from '../../reconcile/reconcile';
import type { ReceiptTotals } from '../fields/receiptTotals';
import { isPricedText, listAmounts, type ReceiptRow } from '../rows/receiptRow';
import type { FoodMark } from './foodMarks';
import { moveNamedDiscounts } from './namedDiscounts';
import { generateReadings, type PaidRow, type Reading } from './readings';
import { repairRows } from './repairs';
import { removeVoidedRows } from './voids';

export type ReceiptItems = Reconciliation & { foodMarkByName: Map<string, FoodMark> };

/** The part of a receipt's sum that is still read when some prices are misread. */
const MIN_LEGIBLE_FRACTION = 0.3;

function convertToItemRow({ name, quantity, amountMinor }: PaidRow): ItemRow {
  const prices = amountMinor === null ? [] : [{ amountMinor, basis: 'lineTotal' as const }];
  return { name, quantity, prices, discountMinor: 0 };
}

function calculateDeviation(rows: PaidRow[], { expectedSumsMinor }: ReceiptTotals): number {
  const sumMinor = sumValues(rows.map(({ amountMinor }) => amountMinor ?? 0));
  return Math.min(...expectedSumsMinor.map((expectedMinor) => Math.abs(sumMinor - expectedMinor)));
}

function hasEveryAmount(rows: PaidRow[]): boolean {
  return rows.every(({ amountMinor }) => amountMinor !== null);
}

/** Returns the reading that adds up, after at most one repair, or else the nearest one. */
function selectReading(readings: Iterable<Reading>, totals: ReceiptTotals): PaidRow[] {
  const candidates: PaidRow[][] = [];
  for (const { rows, requiresExactSum } of readings) {
    if (hasEveryAmount(rows) && calculateDeviation(rows, totals) === 0) {
      return rows;
    }
    if (!requiresExactSum) {
      candidates.push(rows);
    }
  }
  const { confirmedSumMinor } = totals;
  const repairedRows =
    confirmedSumMinor === null
      ? undefined
      : candidates.map((rows) => repairRows(rows, confirmedSumMinor)).find(Boolean);
  return (
    repairedRows ??
    findMaximum(candidates.filter(hasEveryAmount), (rows) => -calculateDeviation(rows, totals)) ??
    []
  );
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
  const itemRows = moveNamedDiscounts(removeMisreadSubtotal(removeVoidedRows(body), totals));
  const rows = selectReading(generateReadings(itemRows, currency), totals);
  return {
    ...reconcileItems(rows.length > 0 ? [rows.map(convertToItemRow)] : [], totals),
    foodMarkByName: new Map(rows.map(({ name, foodMark }) => [name, foodMark])),
  };
}
