import type { OcrLine } from '@inventory/core';

import { calculateMedian, getCenterY, getRightX } from '../receipt/boxes';

const WHOLE_PART_PATTERN = /^(\p{Sc}? ?\d{1,5})[.,]?$/u;
const CENTS_PATTERN = /^[.,]?(\p{Sc}?) ?(\d\d) ?(\p{Sc}?)$/u;
const JOINED_PARTS_PATTERN = /^(\p{Sc}? ?\d{1,4})(?: (\d\d)|([⁰¹²³⁴-⁹]{2}))(?= ?\p{Sc}?$)/u;
// Both are fractions of the whole part's height.
const MAX_CENTS_HEIGHT = 0.8;
const MAX_CENTS_GAP = 0.6;
const UNSEPARATED_PRICE_PATTERN = /^([$€£]? ?[1-9]\d{0,2})(\d\d ?€?)$/;
/** As a multiple of the median height of the tag's boxes. */
const MIN_SHELF_PRICE_HEIGHT = 1.8;

function isCentsOf(wholePart: OcrLine, box: OcrLine): boolean {
  return (
    CENTS_PATTERN.test(box.text) &&
    box.height <= wholePart.height * MAX_CENTS_HEIGHT &&
    Math.abs(box.x - getRightX(wholePart)) <= wholePart.height * MAX_CENTS_GAP &&
    Math.abs(getCenterY(box) - getCenterY(wholePart)) <= wholePart.height / 2
  );
}

/** Rewrites a price whose cents are printed small, and without a decimal mark, as "24.99". */
export function joinSuperscriptCents(boxes: OcrLine[]): OcrLine[] {
  return boxes.map((box) => {
    const wholePart = WHOLE_PART_PATTERN.exec(box.text)?.[1];
    const centsBox = wholePart && boxes.find((other) => isCentsOf(box, other));
    const text = centsBox
      ? wholePart + centsBox.text.replace(CENTS_PATTERN, '.$2$1$3')
      : box.text.replace(JOINED_PARTS_PATTERN, '$1.$2$3').normalize('NFKC');
    return { ...box, text };
  });
}

/** Where the unit price has cents, so does the price: the large "2870" of a shelf tag is 28.70. */
export function splitShelfPrice(boxes: OcrLine[]): OcrLine[] {
  const minHeight = calculateMedian(boxes.map(({ height }) => height)) * MIN_SHELF_PRICE_HEIGHT;
  const hasCents = boxes.some(({ text }) => /\d[.,]\d\d\b/.test(text));
  return boxes.map((box) =>
    hasCents && box.height >= minHeight
      ? { ...box, text: box.text.replace(UNSEPARATED_PRICE_PATTERN, '$1.$2') }
      : box,
  );
}
