import { findAmounts } from '../amounts/amounts';
import { convertRowsToLines, createLine, MAX_LINE_COUNT, MAX_LINE_LENGTH, type Line } from './line';

const QUOTE_PREFIX_PATTERN = /^[> ]*>/;
const LINK_PATTERN = /(?:[<([] ?)?(?:https?:\/\/|mailto:|cid:)[^\s<>)\]]*(?: ?[>)\]])?/g;
const BULLET_PATTERN = /^\s*(?:[*•·]|-(?! ?\p{Sc}| ?\d+[.,]\d\d))\s+/u;
const BOLD_MARKER_PATTERN = /(?<!\S)\*([^*]+)\*/g;
const CELL_SEPARATOR_PATTERN = /\t| {2,}|\.{5,}|[-_=]{4,}/;
const INLINE_IMAGE_PATTERN = /(\[image: [^[\]]*\])/;
const IMAGE_PATTERN = /^\[(?:image: )?([^\]]*)\]$/;

/** Text is wrapped before 80 characters, so a line in this range may continue. */
const WRAPPED_LENGTH = { min: 45, max: 80 };
const QUANTITY_SUFFIX_PATTERN = /× ?\d+$/;

const COMPLETE_LINE_PATTERN = /(?:× ?\d+|[.,]\d\d|[.:!=]|--)$/;

/** Rejoins a product name that was wrapped before its closing "× 2". */
function unwrapNames(textLines: string[]): string[] {
  const unwrappedLines: string[] = [];
  for (const text of textLines) {
    const previousText = unwrappedLines.at(-1) ?? '';
    const isContinuation =
      previousText.length >= WRAPPED_LENGTH.min &&
      previousText.length <= WRAPPED_LENGTH.max &&
      !COMPLETE_LINE_PATTERN.test(previousText) &&
      QUANTITY_SUFFIX_PATTERN.test(`${previousText} ${text}`);
    unwrappedLines.push(isContinuation ? `${unwrappedLines.pop() ?? ''} ${text}` : text);
  }
  return unwrappedLines;
}

function removeMarkup(text: string): string {
  return text
    .replace(QUOTE_PREFIX_PATTERN, '')
    .replace(/\[mailto:([^\s[\]]+)\]/, '<$1>')
    .replace(LINK_PATTERN, '')
    .trim()
    .slice(0, MAX_LINE_LENGTH)
    .replace(BULLET_PATTERN, '')
    .replace(BOLD_MARKER_PATTERN, '$1');
}

function splitIntoCells(text: string): string[] {
  // Outside a table, a vertical bar is part of a product name.
  const isTableRow = text.startsWith('|') || (text.includes('|') && findAmounts(text).length > 0);
  const cells = text.split(isTableRow ? '|' : CELL_SEPARATOR_PATTERN);
  return cells.flatMap((cell) => cell.split(INLINE_IMAGE_PATTERN));
}

/** Splits text into lines and aligned columns. "[Name]" is how mail programs write an image. */
export function readPlainText(text: string): Line[] {
  const rows = unwrapNames(text.split(/\r\n?|\n/, MAX_LINE_COUNT).map(removeMarkup)).map(
    splitIntoCells,
  );
  return convertRowsToLines(rows).map((line) => {
    const imageText = IMAGE_PATTERN.exec(line.text)?.[1];
    return imageText === undefined ? line : createLine(imageText, line, 'image');
  });
}
