import { findMaximum, sumValues } from '../../collections';
import type { ItemRow } from '../../layouts/itemRow';
import { reconcileItems, type Reconciliation } from '../../reconcile/reconcile';
import type { ReceiptTotals } from '../fields/receiptTotals';
import { isPricedText, listAmounts, type ReceiptRow } from '../rows/receiptRow';
import type { FoodMark } from './foodMarks';
import { listReadings, type PaidRow, type Reading } from './readings';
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

/** Returns the reading that adds up, after at most one repair, or else the nearest one. */
function selectReading(readings: Reading[], totals: ReceiptTotals): PaidRow[] {
  const validReadings = readings
    .filter(({ rows, needsProof }) => !needsProof || calculateDeviation(rows, totals) === 0)
    .map(({ rows }) => rows);
  const legibleReadings = validReadings.filter((rows) =>
    rows.every((row) => row.amountMinor !== null),
  );
  const nearest = findMaximum(legibleReadings, (rows) => -calculateDeviation(rows, totals)) ?? [];
  const { confirmedSumMinor } = totals;
  if (calculateDeviation(nearest, totals) === 0 || confirmedSumMinor === null) {
    return nearest;
  }
  return validReadings.map((rows) => repairRows(rows, confirmedSumMinor)).find(Boolean) ?? nearest;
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
  const rows = selectReading(listReadings(itemRows, currency), totals);
  return {
    ...reconcileItems(rows.length > 0 ? [rows.map(convertToItemRow)] : [], totals),
    foodMarkByName: new Map(rows.map(({ name, foodMark }) => [name, foodMark])),
  };
}
