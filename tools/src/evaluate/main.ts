import { readdir } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { parseArgs } from 'node:util';

import { groupBy } from '@inventory/core';

import { resolveInvocationPath } from '../invocationPath';
import { evaluateCategories } from './evaluateCategories';
import { evaluateDocuments } from './evaluateDocuments';
import { evaluateItemPhotos } from './evaluateItemPhotos';
import { readLabelledCases, type LabelledCase } from './labelledCases';
import { calculateMetrics, formatMetric, listErrors } from './metrics';

const TITLES_FILE_NAME = 'titles.tsv';

async function reportDocuments(
  labelledCases: LabelledCase[],
  isVerbose: boolean,
): Promise<string[]> {
  const scoredCases = await evaluateDocuments(labelledCases);
  if (scoredCases.length === 0) {
    return [];
  }
  const errors = scoredCases.flatMap((scoredCase) =>
    listErrors(scoredCase).map((error) => `${basename(scoredCase.inputPath)}: ${error}`),
  );
  return [...calculateMetrics(scoredCases).map(formatMetric), ...(isVerbose ? errors : [])];
}

async function reportCategories(filePaths: string[]): Promise<string[]> {
  const tsvPath = filePaths.find((path) => basename(path) === TITLES_FILE_NAME);
  if (tsvPath === undefined) {
    return [];
  }
  const { averageAccuracy, categories } = await evaluateCategories(tsvPath);
  return [
    `Category accuracy, averaged per category: ${averageAccuracy.toFixed(3)}`,
    ...categories.map(
      ({ category, titleCount, accuracy }) =>
        `${category}: ${accuracy.toFixed(3)} (${titleCount} titles)`,
    ),
  ];
}

/** Returns one report for each directory at or below `rootDirectory` that has labelled files. */
async function createReports(rootDirectory: string, isVerbose: boolean): Promise<string[]> {
  const relativePaths = await readdir(rootDirectory, { recursive: true });
  const allPaths = relativePaths.sort().map((path) => join(rootDirectory, path));
  const reports: string[] = [];
  for (const [directory, filePaths] of groupBy(allPaths, dirname)) {
    const labelledCases = await readLabelledCases(filePaths);
    const lines = [
      ...(await reportDocuments(labelledCases, isVerbose)),
      ...(await evaluateItemPhotos(labelledCases)).map(formatMetric),
      ...(await reportCategories(filePaths)),
    ];
    if (lines.length > 0) {
      reports.push([basename(directory), ...lines].join('\n  '));
    }
  }
  if (reports.length === 0) {
    throw new Error(`Found no labelled files: directory=${rootDirectory}`);
  }
  return reports;
}

try {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { verbose: { type: 'boolean', default: false } },
  });
  if (positionals[0] === undefined) {
    throw new Error('Usage: npm run evaluate -- DIRECTORY [--verbose]');
  }
  const reports = await createReports(resolveInvocationPath(positionals[0]), values.verbose);
  console.log(reports.join('\n\n'));
} catch (error) {
  console.error(String(error));
  process.exitCode = 1;
}
