import { findMaximum, sumValues } from '../../collections';
import type { ItemRow } from '../../layouts/itemRow';
import { reconcileItems, type Reconciliation } from '../../reconcile/reconcile';
import type { ReceiptTotals } from '../fields/receiptTotals';
import { isPricedText, listAmounts, type ReceiptRow } from '../rows/receiptRow';
import { TOTAL_LABELS } from '../vocabulary';
import { proposeEntries, type Entry } from './entries';
import { listEntryNames } from './entryNames';
import { listEntryQuantities } from './entryQuantities';
import { repairRows, type PaidRow } from './repairs';
import { removeVoidedRows } from './voids';

type AmountReading = (entry: Entry) => number | null;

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
];

function listReadings(entries: Entry[], currency: string): PaidRow[][] {
  const names = listEntryNames(entries);
  const quantities = listEntryQuantities(entries, currency);
  return AMOUNT_READINGS.map((readAmount) =>
    entries.map((entry, index) => ({
      name: names[index] ?? '',
      quantity: quantities[index] ?? 1,
      amountMinor: readAmount(entry),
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

/** Returns the reading of `body` that adds up, after at most one repair, or else the nearest. */
export function readReceiptItems(
  body: ReceiptRow[],
  totals: ReceiptTotals,
  currency: string,
): Reconciliation {
  const reconcileRows = (rows: PaidRow[] | undefined): Reconciliation =>
    reconcileItems(rows ? [rows.map(convertToItemRow)] : [], totals);
  const readings = proposeEntries(removeVoidedRows(body)).flatMap((entries) =>
    listReadings(entries, currency),
  );
  const legibleReadings = readings.filter((rows) => rows.every((row) => row.amountMinor !== null));
  const nearest = reconcileRows(
    findMaximum(legibleReadings, (rows) => -calculateDeviation(rows, totals)),
  );
  const { confirmedSumMinor } = totals;
  if (nearest.agreement === 'exact' || confirmedSumMinor === null) {
    return nearest;
  }
  const repairedRows = readings.map((rows) => repairRows(rows, confirmedSumMinor)).find(Boolean);
  return repairedRows ? reconcileRows(repairedRows) : nearest;
}
