import { convertToMinor } from '../../amounts/amounts';
import { sumValues } from '../../collections';
import { isPricedText, listAmounts, type ReceiptRow } from '../rows/receiptRow';
import { TOTAL_LABELS } from '../vocabulary';
import { proposeEntries, type Entry } from './entries';
import { listEntryNames } from './entryNames';
import { listEntryQuantities } from './entryQuantities';
import { findFoodMark, indexDepartments, type FoodMark } from './foodMarks';

/** An item with the amount paid for all its units, which is null when it is illegible. */
export type PaidRow = {
  name: string;
  quantity: number;
  amountMinor: number | null;
  foodMark: FoodMark;
};

/** One interpretation of a receipt's body. An unusual one has `requiresExactSum`. */
export type Reading = { rows: PaidRow[]; requiresExactSum: boolean };

type AmountRule = {
  readAmount: (entry: Entry, quantity: number, currency: string) => number | null;
  requiresExactSum: boolean;
};

function getPrintedAmount({ row }: Entry): number | null {
  return row.amountMinor;
}

function subtractDiscounts({ row: { amountMinor }, below }: Entry): number | null {
  const ownRows = below.filter(({ line }) => !TOTAL_LABELS.matchesPart(line.key));
  const discountMinor = sumValues(listAmounts(ownRows, 'discount'));
  return amountMinor !== null && discountMinor <= amountMinor
    ? amountMinor - discountMinor
    : amountMinor;
}

function subtractSignedDiscounts(entry: Entry): number | null {
  return subtractDiscounts({ ...entry, below: entry.below.filter(({ isNegative }) => isNegative) });
}

function getLastAmount({ row, below }: Entry): number | null {
  return (below.findLast(isPricedText) ?? row).amountMinor;
}

function multiplyUnitPrice({ row }: Entry, quantity: number, currency: string): number | null {
  const unitPrice = row.line.amounts.at(-2);
  const unitPriceMinor = unitPrice && convertToMinor(unitPrice, currency);
  return unitPriceMinor ? unitPriceMinor * quantity : row.amountMinor;
}

/** The ways in which a till shows what was paid for an item, the most common first. */
const AMOUNT_RULES: AmountRule[] = [
  { readAmount: subtractSignedDiscounts, requiresExactSum: false },
  { readAmount: getPrintedAmount, requiresExactSum: false },
  { readAmount: subtractDiscounts, requiresExactSum: false },
  { readAmount: getLastAmount, requiresExactSum: true },
  { readAmount: multiplyUnitPrice, requiresExactSum: true },
];

/** Yields the readings lazily, the most common first, because the first one usually adds up. */
export function* generateReadings(body: ReceiptRow[], currency: string): Generator<Reading> {
  const departmentByRow = indexDepartments(body);
  for (const entries of proposeEntries(body)) {
    const names = listEntryNames(entries);
    const quantities = listEntryQuantities(entries, currency);
    const items = entries.map((entry, index) => ({
      entry,
      name: names[index] ?? '',
      quantity: quantities[index] ?? 1,
      foodMark: findFoodMark(entry, departmentByRow.get(entry.row)),
    }));
    for (const { readAmount, requiresExactSum } of AMOUNT_RULES) {
      const rows = items.map(({ entry, name, quantity, foodMark }) => ({
        name,
        quantity,
        foodMark,
        amountMinor: readAmount(entry, quantity, currency),
      }));
      yield { rows, requiresExactSum };
    }
  }
}
