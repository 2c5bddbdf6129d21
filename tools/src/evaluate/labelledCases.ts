import { readFile } from 'node:fs/promises';

import type { ExpectedItemPhoto, ExpectedResult } from './expectedResult';

export type LabelledCase = { inputPath: string; expected: ExpectedResult | ExpectedItemPhoto };

const EXPECTED_EXTENSION = '.expected.json';
/** A case with several input files is read from the first of these. */
const INPUT_EXTENSIONS = ['.eml', '.html', '.txt', '.ocr.json', '.pdf', '.jpg', '.png'];

/** Returns each `<case>.expected.json` among `filePaths` that has an input file beside it. */
export async function readLabelledCases(filePaths: string[]): Promise<LabelledCase[]> {
  const labelledCases: LabelledCase[] = [];
  for (const expectedPath of filePaths.filter((path) => path.endsWith(EXPECTED_EXTENSION))) {
    const casePath = expectedPath.slice(0, -EXPECTED_EXTENSION.length);
    const inputPath = INPUT_EXTENSIONS.map((extension) => casePath + extension).find((path) =>
      filePaths.includes(path),
    );
    if (inputPath !== undefined) {
      const expected = JSON.parse(await readFile(expectedPath, 'utf8')) as LabelledCase['expected'];
      labelledCases.push({ inputPath, expected });
    }
  }
  return labelledCases;
}
