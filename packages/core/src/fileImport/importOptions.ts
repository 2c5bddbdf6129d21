import type { ImportAmbiguities, ImportDraft, ImportOptions, ImportTable } from './importApi';

const REQUIRED_QUESTIONS = ['dateOrder', 'decimalMark'] as const;
export type ImportQuestion = (typeof REQUIRED_QUESTIONS)[number];

export function getImportTable({ tables }: ImportDraft, tableIndex: number): ImportTable {
  return tables[tableIndex] ?? tables[0];
}

export function createImportOptions(draft: ImportDraft, tableIndex = 0): ImportOptions {
  return {
    tableIndex,
    mapping: getImportTable(draft, tableIndex).guessedMapping,
    dateOrder: null,
    decimalMark: null,
    currency: null,
    minimumItemPrice: null,
    includedRowIndexes: [],
  };
}

/** An import is refused until these are answered. The currency has a default, so it is not one. */
export function findUnansweredQuestion(
  ambiguities: ImportAmbiguities,
  options: ImportOptions,
): ImportQuestion | undefined {
  return REQUIRED_QUESTIONS.find((question) => ambiguities[question] && options[question] === null);
}
