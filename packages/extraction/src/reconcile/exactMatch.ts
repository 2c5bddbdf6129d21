import type { ItemRow } from '../layouts/itemRow';
import { calculateLineTotal, PRICE_READINGS, type PriceReading } from './priceReadings';

export type Interpretation = { rows: ItemRow[]; reading: PriceReading };

/** `sumRank` is the index in `expectedSumsMinor` of the amount that the rows add up to. */
type Match = Interpretation & { sumRank: number };

/** Banners and a total at the top of an email can look like this many items. */
const MAX_SKIPPED_ROW_COUNT = 6;
const ROUNDING_OFFSETS_MINOR = [-1, 1, 0];

function indexExpectedSums(expectedSumsMinor: number[]): Map<number, number> {
  return new Map(
    ROUNDING_OFFSETS_MINOR.flatMap((offset) =>
      expectedSumsMinor.map((sumMinor, rank) => [sumMinor + offset, rank] as const),
    ),
  );
}

/** Advertisements have no quantity, so a row with one is left out only if it repeats an item. */
function includesOrderedRows(selectedRows: ItemRow[], allRows: ItemRow[]): boolean {
  const selectedNames = new Set(selectedRows.map(({ name }) => name));
  return allRows.every(({ name, quantity }) => quantity === null || selectedNames.has(name));
}

/** For each first row, finds the longest range of priced rows that has an expected sum. */
function findMatches({ rows, reading }: Interpretation, rankBySum: Map<number, number>): Match[] {
  const lineTotals = rows.map((row) => calculateLineTotal(row, reading) ?? NaN);
  return rows.slice(0, MAX_SKIPPED_ROW_COUNT + 1).flatMap((_, startIndex) => {
    let range: { endIndex: number; sumRank: number } | undefined;
    let sumMinor = 0;
    for (let index = startIndex; index < rows.length; index += 1) {
      sumMinor += lineTotals[index] ?? NaN;
      const sumRank = rankBySum.get(sumMinor);
      range = sumRank === undefined ? range : { endIndex: index + 1, sumRank };
    }
    const selectedRows = rows.slice(startIndex, range?.endIndex ?? startIndex);
    return range && includesOrderedRows(selectedRows, rows)
      ? { rows: selectedRows, reading, sumRank: range.sumRank }
      : [];
  });
}

export function countQuantities(rows: ItemRow[]): number {
  return rows.filter(({ quantity }) => quantity !== null).length;
}

/** When the sums agree both with and without an item's discount, the lower price was paid. */
function subtractsDiscounts({ rows, reading }: Interpretation): boolean {
  return reading.isDiscountSubtracted && rows.some(({ discountMinor }) => discountMinor > 0);
}

function compareMatches(first: Match, second: Match): number {
  return (
    countQuantities(second.rows) - countQuantities(first.rows) ||
    second.rows.length - first.rows.length ||
    Number(subtractsDiscounts(second)) - Number(subtractsDiscounts(first)) ||
    first.sumRank - second.sumRank
  );
}

export function listInterpretations(itemLists: ItemRow[][]): Interpretation[] {
  return itemLists.flatMap((rows) => PRICE_READINGS.map((reading) => ({ rows, reading })));
}

/** Finds the most complete range of rows that adds up to one of `expectedSumsMinor`. */
export function findExactMatch(
  itemLists: ItemRow[][],
  expectedSumsMinor: number[],
): Interpretation | undefined {
  const rankBySum = indexExpectedSums(expectedSumsMinor);
  return listInterpretations(itemLists)
    .flatMap((interpretation) => findMatches(interpretation, rankBySum))
    .sort(compareMatches)[0];
}
