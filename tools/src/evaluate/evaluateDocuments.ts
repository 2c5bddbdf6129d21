import { extractFile } from '../extract/extractFile';
import type { LabelledCase } from './labelledCases';
import { scoreCase, type CaseScore } from './scoreCase';

export type ScoredCase = CaseScore & { inputPath: string };

/** Scores the emails and receipts among `labelledCases`. */
export async function evaluateDocuments(labelledCases: LabelledCase[]): Promise<ScoredCase[]> {
  const scoredCases: ScoredCase[] = [];
  for (const { inputPath, expected } of labelledCases) {
    if ('isPurchase' in expected) {
      scoredCases.push({ inputPath, ...scoreCase(expected, await extractFile(inputPath)) });
    }
  }
  return scoredCases;
}
