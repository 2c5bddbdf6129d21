import { groupConsecutive } from '../collections';
import { compileLabels } from '../labels/labels';
import { findSummaryKind } from '../labels/summaryLabel';
import { isAmountLine } from './labelledValues';
import type { Line } from './line';

type PairingRule = (labels: Line[], values: Line[]) => boolean;

const FIELD_LABELS = compileLabels('orderId', 'receiptId', 'orderDate');
const NAME_LABELS = compileLabels('nameLabel');

/** Matches "Tax<br>Total" in one cell beside "1.00<br>9.00" in the next. */
function isTotalsColumnPair(labels: Line[], values: Line[]): boolean {
  return (
    values.every(isAmountLine) &&
    !labels.some(isAmountLine) &&
    labels.some(({ text }) => findSummaryKind(text) !== undefined)
  );
}

/** Matches a row "Order number | Order date" above a row "1042 | 3 May 2026". */
function isFieldRowPair(labels: Line[], values: Line[]): boolean {
  const hasFieldAboveNumber = labels.some(
    ({ key }, index) => FIELD_LABELS.matchesPart(key) && /\d/.test(values[index]?.key ?? ''),
  );
  return (
    new Set(labels.map(({ cellIndex }) => cellIndex)).size === labels.length &&
    !labels.some(({ key }) => /\d/.test(key) || NAME_LABELS.matchesWhole(key)) &&
    (hasFieldAboveNumber || isTotalsColumnPair(labels, values))
  );
}

function interleaveGroups(groups: Line[][], isPair: PairingRule): Line[] {
  const orderedGroups: Line[][] = [];
  for (const values of groups) {
    const labels = orderedGroups.at(-1) ?? [];
    if (values.length > 1 && labels.length === values.length && isPair(labels, values)) {
      orderedGroups.pop();
      orderedGroups.push(labels.flatMap((label, index) => [label, values[index] ?? []].flat()));
    } else {
      orderedGroups.push(values);
    }
  }
  return orderedGroups.flat();
}

/** Reorders lines where a table lists several labels and then their values. */
export function moveValuesAfterLabels(lines: Line[]): Line[] {
  const cells = groupConsecutive(lines, (line) => line.cellIndex);
  const rows = groupConsecutive(
    interleaveGroups(cells, isTotalsColumnPair),
    (line) => line.rowIndex,
  );
  return interleaveGroups(rows, isFieldRowPair);
}
