const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠\t\r]/;
const STRING_FORMULA_PATTERN = /^="([^"]*)"$/;
/** Excel's limit for a string in a formula. */
const MAX_STRING_FORMULA_LENGTH = 255;

/** Text that a spreadsheet converts to a number or a date. None of these matches a quote. */
const CONVERTIBLE_PATTERNS = [
  /^[\d.,]+(?:e[+-]?\d+)?$/i,
  /^\d{1,4}(?:[-/: ]\d{1,4}){1,2}$/,
  /^(?=.*\d)\d{0,2}[-/ ]?(?:jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec)[-/ ]?\d{0,4}$/i,
];

/**
 * Returns a CSV cell that a spreadsheet displays as text: `=SUM(A1)` gets a leading apostrophe, and
 * `00123` becomes `="00123"`.
 */
export function escapeTextCell(text: string): string {
  if (FORMULA_PATTERN.test(text)) {
    return `'${text}`;
  }
  const isConvertible =
    text.length <= MAX_STRING_FORMULA_LENGTH &&
    CONVERTIBLE_PATTERNS.some((pattern) => pattern.test(text));
  return isConvertible ? `="${text}"` : text;
}

/** The inverse of `escapeTextCell`. */
export function unescapeTextCell(cell: string): string {
  if (cell.startsWith("'") && FORMULA_PATTERN.test(cell)) {
    return cell.slice(1);
  }
  return STRING_FORMULA_PATTERN.exec(cell)?.[1] ?? cell;
}
