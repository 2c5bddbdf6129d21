import type { ImportRow, RowProblem, RowProblemCode } from '@inventory/core';

const DESCRIBE_BY_PROBLEM_CODE: Record<RowProblemCode, (cell: string) => string> = {
  missing_name: () => 'It has no name.',
  extra_cells: () => 'It has more cells than there are headings. Look for a stray comma or quote.',
  invalid_amount: (cell) => `“${cell}” isn’t a price.`,
  negative_amount: (cell) => `“${cell}” is negative, like a refund.`,
  invalid_quantity: (cell) => `“${cell}” isn’t a quantity.`,
  invalid_currency: (cell) => `“${cell}” isn’t a currency. Use a code such as USD.`,
  invalid_date: (cell) => `“${cell}” isn’t a date.`,
  future_date: (cell) => `“${cell}” is in the future.`,
  date_before_purchase: (cell) => `“${cell}” is before the day it was bought.`,
};

export function describeProblem({ code, cell }: RowProblem): string {
  return DESCRIBE_BY_PROBLEM_CODE[code](cell);
}

export function describePosition({ sheetName, lineNumber }: ImportRow): string {
  return sheetName === null ? `Line ${lineNumber}` : `Line ${lineNumber} of ${sheetName}`;
}
