import { convertDecimalToMinor, normalizeText, type ExtractionResult } from '@inventory/core';

import { extractFile } from '../extract/extractFile';
import type { ExpectedItemPhoto } from './expectedResult';
import type { LabelledCase } from './labelledCases';
import { measureFraction, type Metric } from './metrics';

type PhotoScore = {
  hasPrintedPrice: boolean;
  isPriceReturned: boolean;
  isPriceCorrect: boolean;
  isNameCorrect: boolean;
};

function scorePhoto(
  expected: ExpectedItemPhoto,
  { items, currency }: ExtractionResult,
): PhotoScore {
  const { name = '', unitPriceMinor = null } = items[0] ?? {};
  return {
    hasPrintedPrice: expected.price !== null,
    isPriceReturned: unitPriceMinor !== null,
    isPriceCorrect: unitPriceMinor === convertDecimalToMinor(expected.price ?? '', currency),
    isNameCorrect: expected.nameKeywords.some((keyword) => normalizeText(name).includes(keyword)),
  };
}

/** Scores the item photos among `labelledCases` by their text. Only a phone has image labels. */
export async function evaluateItemPhotos(labelledCases: LabelledCase[]): Promise<Metric[]> {
  const scores: PhotoScore[] = [];
  for (const { inputPath, expected } of labelledCases) {
    if ('nameKeywords' in expected) {
      const results = await extractFile(inputPath, 'item');
      scores.push(...results.map((result) => scorePhoto(expected, result)));
    }
  }
  const pricedScores = scores.filter((score) => score.hasPrintedPrice);
  return [
    measureFraction('Printed prices read', pricedScores, (score) => score.isPriceCorrect),
    measureFraction(
      'Photos with a wrong price',
      scores,
      (score) => score.isPriceReturned && !score.isPriceCorrect,
    ),
    measureFraction('Names read from text', scores, (score) => score.isNameCorrect),
  ].filter(({ denominator }) => denominator > 0);
}
