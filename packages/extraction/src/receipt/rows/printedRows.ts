import type { OcrLine } from '@inventory/core';

import { sumValues } from '../../collections';
import { calculateMedian, getCenterY, listNeighbors, haveHorizontalOverlap } from '../boxes';

/** The boxes of one row, from left to right. */
export type PrintedRow = OcrLine[];

/** As a fraction of the text's height. Curled paper moves a price this far from its name. */
const MAX_ROW_OFFSET = 0.7;
const NEIGHBOR_COUNT = 4;
const MAX_CELL_COUNT = 30;

function calculateRowY(row: PrintedRow): number {
  return sumValues(row.map(getCenterY)) / row.length;
}

function canMerge(first: PrintedRow, second: PrintedRow): boolean {
  const boxes = [...first, ...second];
  const maxOffset = calculateMedian(boxes.map(({ height }) => height)) * MAX_ROW_OFFSET;
  return (
    boxes.length <= MAX_CELL_COUNT &&
    Math.abs(calculateRowY(first) - calculateRowY(second)) <= maxOffset &&
    !first.some((box) => second.some((other) => haveHorizontalOverlap(box, other)))
  );
}

/** Merges the best aligned boxes first, so that a price between two names joins the free one. */
export function buildPrintedRows(boxes: OcrLine[]): PrintedRow[] {
  const pairs = listNeighbors(boxes, NEIGHBOR_COUNT)
    .map(([upper, lower]) => ({ upper, lower, offset: getCenterY(lower) - getCenterY(upper) }))
    .filter(({ upper, lower }) => !haveHorizontalOverlap(upper, lower))
    .sort((first, second) => first.offset - second.offset);
  const rowByBox = new Map(boxes.map((box) => [box, [box]]));
  for (const { upper, lower } of pairs) {
    const upperRow = rowByBox.get(upper) ?? [];
    const lowerRow = rowByBox.get(lower) ?? [];
    if (upperRow !== lowerRow && canMerge(upperRow, lowerRow)) {
      const row = [...upperRow, ...lowerRow].sort((first, second) => first.x - second.x);
      row.forEach((box) => rowByBox.set(box, row));
    }
  }
  return [...new Set(rowByBox.values())].sort(
    (first, second) => calculateRowY(first) - calculateRowY(second),
  );
}

/** Returns "label: value" for each cell of `labelRow` that is above a cell of `valueRow`. */
export function listColumnFields(labelRow: PrintedRow, valueRow: PrintedRow = []): string[] {
  if (labelRow.length < 2 || labelRow.some(({ text }) => /\d/.test(text))) {
    return [];
  }
  return labelRow.flatMap((label) => {
    const value = valueRow.find((cell) => haveHorizontalOverlap(label, cell));
    return value ? `${label.text}: ${value.text}` : [];
  });
}

export function joinCells(row: PrintedRow): string {
  return row.map(({ text }) => text).join(' ');
}
