import { readFile } from 'node:fs/promises';
import { categorizeItem, groupBy } from '@inventory/core';
import { parse } from 'csv-parse/sync';

type LabelledTitle = { title: string; category: string };

type CategoryAccuracy = { category: string; titleCount: number; accuracy: number };

export type CategoryEvaluation = {
  /** The mean of the categories' accuracies, so a rare category counts as much as a common one. */
  averageAccuracy: number;
  categories: CategoryAccuracy[];
};

/** @param tsvPath - A tab-separated file whose header row has `title` and `category` columns. */
export async function evaluateCategories(tsvPath: string): Promise<CategoryEvaluation> {
  // Quoting is disabled because titles use the double quote as the inch sign.
  const rows = parse<LabelledTitle>(await readFile(tsvPath), {
    delimiter: '\t',
    quote: false,
    columns: validateColumns,
    bom: true,
    skip_empty_lines: true,
  });
  if (rows.length === 0) {
    throw new Error(`Expected at least one labelled title: tsvPath=${tsvPath}`);
  }
  const categories = [...groupBy(rows, (row) => row.category)].map(([category, titles]) => ({
    category,
    titleCount: titles.length,
    accuracy: titles.filter(isCategorizedCorrectly).length / titles.length,
  }));
  const accuracySum = categories.reduce((sum, { accuracy }) => sum + accuracy, 0);
  return { averageAccuracy: accuracySum / categories.length, categories };
}

function validateColumns(columns: string[]): string[] {
  if (!columns.includes('title') || !columns.includes('category')) {
    throw new Error(`Expected the columns title and category: columns=${columns.join(',')}`);
  }
  return columns;
}

function isCategorizedCorrectly({ title, category }: LabelledTitle): boolean {
  return categorizeItem({ name: title }).category === category;
}
