import type { OcrLine, OcrPage } from '@inventory/core';

import { convertRowsToLines, type Line } from './line';

// Distances are fractions of the text's height.
const MAX_ROW_OFFSET = 0.5;
const MIN_WORD_GAP = 0.1;
const MIN_CELL_GAP = 0.9;

function getCenterY({ y, height }: OcrLine): number {
  return y + height / 2;
}

function groupIntoRows(boxes: OcrLine[]): OcrLine[][] {
  const rows: OcrLine[][] = [];
  for (const box of boxes.toSorted((first, second) => getCenterY(first) - getCenterY(second))) {
    const row = rows.at(-1);
    if (row?.[0] && getCenterY(box) - getCenterY(row[0]) <= box.height * MAX_ROW_OFFSET) {
      row.push(box);
    } else {
      rows.push([box]);
    }
  }
  return rows;
}

function joinIntoCells(row: OcrLine[]): string[] {
  const cells: string[] = [];
  let previousEndX = -Infinity;
  for (const { text, x, width, height } of row.toSorted((first, second) => first.x - second.x)) {
    const gap = (x - previousEndX) / height;
    const separator = gap >= MIN_WORD_GAP ? ' ' : '';
    cells.push(gap >= MIN_CELL_GAP ? text : `${cells.pop() ?? ''}${separator}${text}`);
    previousEndX = x + width;
  }
  return cells;
}

/** Groups the text boxes of upright pages into rows and cells. */
export function readPages(pages: OcrPage[]): Line[] {
  return convertRowsToLines(pages.flatMap((page) => groupIntoRows(page.lines).map(joinIntoCells)));
}
