import type { OcrLine, OcrPage } from '@inventory/core';

import { cleanText } from '../normalize/line';

/** The boxes of adjacent words can overlap by this fraction of the narrower one. */
const MAX_OVERLAP_FRACTION = 0.3;
const MEANINGFUL_TEXT_PATTERN = /[\p{L}\d\p{Sc}×@]|^[*-]$/u;

/** Returns the page's boxes with clean text, without rules and specks. */
export function listTextBoxes({ lines }: OcrPage): OcrLine[] {
  return lines
    .map((line) => ({ ...line, text: cleanText(line.text) }))
    .filter(({ text }) => MEANINGFUL_TEXT_PATTERN.test(text));
}

export function getCenterX({ x, width }: OcrLine): number {
  return x + width / 2;
}

export function getCenterY({ y, height }: OcrLine): number {
  return y + height / 2;
}

export function getRightX({ x, width }: OcrLine): number {
  return x + width;
}

export function haveHorizontalOverlap(first: OcrLine, second: OcrLine): boolean {
  const overlap = Math.min(getRightX(first), getRightX(second)) - Math.max(first.x, second.x);
  return overlap >= Math.min(first.width, second.width) * MAX_OVERLAP_FRACTION;
}

/** Returns 0 for no values. */
export function calculateMedian(values: number[]): number {
  return values.toSorted((first, second) => first - second)[Math.floor(values.length / 2)] ?? 0;
}

/** Pairs each box with the `neighborCount` boxes that follow it from top to bottom. */
export function listNeighbors(boxes: OcrLine[], neighborCount: number): [OcrLine, OcrLine][] {
  const sortedBoxes = boxes.toSorted((first, second) => getCenterY(first) - getCenterY(second));
  const pairs: [OcrLine, OcrLine][] = [];
  for (const [index, upper] of sortedBoxes.entries()) {
    for (const lower of sortedBoxes.slice(index + 1, index + 1 + neighborCount)) {
      pairs.push([upper, lower]);
    }
  }
  return pairs;
}
