import type { OcrPage } from '@inventory/core';

import { extractFromImage } from '../src';

const CHARACTER_WIDTH = 12;
const TEXT_HEIGHT = 22;
const ROW_HEIGHT = 28;
const PAGE_WIDTH = 48 * CHARACTER_WIDTH;

/**
 * Lays out rows of monospaced text. Two spaces separate boxes, and the text after "|" is aligned
 * with the right edge, as a price is.
 */
export function buildReceiptPage(rows: string[]): OcrPage {
  const lines = rows.flatMap((row, rowIndex) => {
    const [left = '', right = ''] = row.split(/ ?\| ?/);
    const paddedRow = `${left}  `.padEnd(PAGE_WIDTH / CHARACTER_WIDTH - right.length) + right;
    return Array.from(paddedRow.matchAll(/\S+(?: \S+)*/g), ({ 0: text, index }) => ({
      text,
      x: index * CHARACTER_WIDTH,
      y: rowIndex * ROW_HEIGHT,
      width: text.length * CHARACTER_WIDTH,
      height: TEXT_HEIGHT,
    }));
  });
  return { width: PAGE_WIDTH, height: rows.length * ROW_HEIGHT, lines };
}

/** Returns the upright boxes that OCR reports for a photo that is rotated clockwise. */
export function rotatePage(page: OcrPage, degrees: number): OcrPage {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const lines = page.lines.map((line) => {
    const centerX = line.x + line.width / 2;
    const centerY = line.y + line.height / 2;
    const width = Math.abs(line.width * cosine) + Math.abs(line.height * sine);
    const height = Math.abs(line.width * sine) + Math.abs(line.height * cosine);
    const x = centerX * cosine - centerY * sine - width / 2;
    const y = centerX * sine + centerY * cosine - height / 2;
    return { text: line.text, x, y, width, height };
  });
  return { ...page, lines };
}

export function extractPage(page: OcrPage, homeCurrency = 'USD') {
  return extractFromImage({ mode: 'receipt', page, labels: [] }, { homeCurrency });
}

export function extractRows(...rows: string[]) {
  return extractPage(buildReceiptPage(rows));
}

/** Adds a header to `rows`, and returns the items as [name, quantity, unitPriceMinor]. */
export function extractReceiptItems(...rows: string[]) {
  const { items } = extractRows('LARCH GOODS', '05/12/2026 14:02', ...rows);
  return items.map(({ name, quantity, unitPriceMinor }) => [name, quantity, unitPriceMinor]);
}
