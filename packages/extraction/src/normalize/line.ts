import { findAmounts, type PrintedAmount } from '../amounts/amounts';
import { createKey } from '../labels/phraseSet';

/** Links, headings and bold text are `emphasized`. The text of an `image` is its `alt`. */
export type LineStyle = 'plain' | 'emphasized' | 'image';

/** Identifies a line's innermost row and cell. Both indexes are unique in the document. */
export type LinePosition = { rowIndex: number; cellIndex: number };

/** One line of one cell. Every input format becomes a list of lines in reading order. */
export type Line = LinePosition & {
  text: string;
  /** `createKey(text)`, on which labels are matched. */
  key: string;
  amounts: PrintedAmount[];
  style: LineStyle;
};

/** Longer lines are paragraphs of prose. The limit bounds the cost of every later pattern. */
export const MAX_LINE_LENGTH = 600;
/** Later lines are not read. An order of 200 items has about 2,000. */
export const MAX_LINE_COUNT = 20_000;

const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}|[^\P{Cc}\s]/gu;
const LONE_SURROGATE_PATTERN = /\p{Cs}/gu;
const MINUS_SIGN_PATTERN = /−|–(?=\p{Sc}|\d+[.,]\d)|(?<=\d[.,])–/gu;

/** French shops write 39,98 € as 39€98. */
const EURO_DECIMAL_MARK_PATTERN = /(?<=\d)€(\d\d)(?![.,]?\d)/g;

export function cleanText(text: string): string {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, MAX_LINE_LENGTH)
    .replace(LONE_SURROGATE_PATTERN, '')
    .replace(MINUS_SIGN_PATTERN, '-')
    .replace(EURO_DECIMAL_MARK_PATTERN, ',$1 €');
}

export function createLine(
  rawText: string,
  { rowIndex, cellIndex }: LinePosition,
  style: LineStyle = 'plain',
): Line {
  const text = cleanText(rawText);
  return { text, key: createKey(text), amounts: findAmounts(text), rowIndex, cellIndex, style };
}

/** Returns false for blank text, rules and lone punctuation. */
export function hasContent(text: string): boolean {
  return /[\p{L}\d\p{Sc}×]/u.test(text);
}

export function isTextLine(line: Line): boolean {
  return line.style !== 'image';
}

/** Converts rows of single-line cells, which is what plain text and pages have. */
export function convertRowsToLines(rows: string[][]): Line[] {
  return rows
    .flatMap((cells, rowIndex) => cells.filter(hasContent).map((text) => ({ text, rowIndex })))
    .slice(0, MAX_LINE_COUNT)
    .map(({ text, rowIndex }, cellIndex) => createLine(text, { rowIndex, cellIndex }));
}
