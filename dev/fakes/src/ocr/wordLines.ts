import type { OcrLine } from '@inventory/core';
import type { Word } from 'tesseract.js';

type WordBox = Pick<Word, 'text' | 'bbox' | 'confidence'>;

/** In widths of a character. */
const MIN_COLUMN_GAP = 2.2;

/** From 0 to 100. */
const MIN_CONFIDENCE = 50;

/** Tesseract reads the texture of a table or a barcode as short words of low confidence. */
function isText({ text, confidence }: WordBox): boolean {
  return confidence >= MIN_CONFIDENCE || /\d|\p{L}{5}/u.test(text);
}

function joinWords(words: WordBox[], scale: number): OcrLine {
  const left = Math.min(...words.map(({ bbox }) => bbox.x0));
  const top = Math.min(...words.map(({ bbox }) => bbox.y0));
  const right = Math.max(...words.map(({ bbox }) => bbox.x1));
  const bottom = Math.max(...words.map(({ bbox }) => bbox.y1));
  return {
    text: words.map(({ text }) => text).join(' '),
    x: Math.round(left / scale),
    y: Math.round(top / scale),
    width: Math.round((right - left) / scale),
    height: Math.round((bottom - top) / scale),
  };
}

/**
 * Splits one printed row at its wide gaps, as the recognizers of iOS and Android do.
 * @param scale - The boxes of `words` are divided by it.
 */
export function splitIntoLines(words: WordBox[], scale: number): OcrLine[] {
  const printedWidth = words.reduce((sum, { bbox }) => sum + bbox.x1 - bbox.x0, 0);
  const characterWidth = printedWidth / words.map(({ text }) => text).join('').length;
  const groups: WordBox[][] = [];
  let previousRight = -Infinity;
  for (const word of words) {
    if (word.bbox.x0 - previousRight >= characterWidth * MIN_COLUMN_GAP) {
      groups.push([]);
    }
    groups.at(-1)?.push(word);
    previousRight = word.bbox.x1;
  }
  return groups.filter((group) => group.some(isText)).map((group) => joinWords(group, scale));
}
