import type { OcrLine } from '@inventory/core';

const MIN_FRAGMENT_COUNT = 12;
const MIN_FRAGMENT_FRACTION = 0.7;
/** Four characters of a word or a code, an amount, or a number with its unit. */
const LEGIBLE_WORD_PATTERN = /[\p{L}\d]{4}|\d[.,]\d|\d\d\p{L}/u;

/** OCR reads fur, wood and fabric as many short fragments, a few of which are words by chance. */
export function isMostlyTexture(boxes: OcrLine[]): boolean {
  const words = boxes.flatMap(({ text }) => text.split(' '));
  const fragmentCount = words.filter((word) => !LEGIBLE_WORD_PATTERN.test(word)).length;
  // The short words of a size label, such as "US 9 UK 8", are capitals and digits.
  const hasLowercaseFragments = words.filter((word) => /^\p{Ll}{1,2}$/u.test(word)).length > 2;
  return (
    hasLowercaseFragments &&
    fragmentCount >= Math.max(MIN_FRAGMENT_COUNT, words.length * MIN_FRAGMENT_FRACTION)
  );
}
