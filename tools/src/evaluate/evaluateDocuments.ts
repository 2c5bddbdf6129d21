import { readFile } from 'node:fs/promises';

import { extractFile } from '../extract/extractFile';
import type { ExpectedResult } from './expectedResult';
import { scoreCase, type CaseScore } from './scoreCase';

export type ScoredCase = CaseScore & { inputPath: string };

const EXPECTED_EXTENSION = '.expected.json';
/** A case with several input files is read from the first of these. */
const INPUT_EXTENSIONS = ['.eml', '.html', '.txt'];

/** Scores each `<case>.expected.json` among `filePaths` that has an input file beside it. */
export async function evaluateDocuments(filePaths: string[]): Promise<ScoredCase[]> {
  const scoredCases: ScoredCase[] = [];
  for (const expectedPath of filePaths.filter((path) => path.endsWith(EXPECTED_EXTENSION))) {
    const casePath = expectedPath.slice(0, -EXPECTED_EXTENSION.length);
    const inputPath = INPUT_EXTENSIONS.map((extension) => casePath + extension).find((path) =>
      filePaths.includes(path),
    );
    if (inputPath !== undefined) {
      const expected = JSON.parse(await readFile(expectedPath, 'utf8')) as ExpectedResult;
      scoredCases.push({ inputPath, ...scoreCase(expected, await extractFile(inputPath)) });
    }
  }
  return scoredCases;
}
