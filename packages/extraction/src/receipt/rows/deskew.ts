import type { OcrLine } from '@inventory/core';

import { findMaximum } from '../../collections';
import { calculateMedian, getCenterX, getCenterY, overlapHorizontally } from '../boxes';

/** Rows have `slope` at the page's middle. Perspective adds `slopeChange` from top to bottom. */
type Skew = { slope: number; slopeChange: number };

/** Two boxes that may share a row. `position` runs from -0.5 at the top to 0.5 at the bottom. */
type BoxPair = { deltaX: number; deltaY: number; position: number };

type GetPosition = (box: OcrLine) => number;

const SLOPES = listSymmetricSteps(0.006, 40);
const SLOPE_CHANGES = listSymmetricSteps(0.025, 4);
const NEIGHBOR_COUNT = 14;
/** As a fraction of the text's height. */
const MAX_ALIGNMENT_OFFSET = 0.4;
/** In aligned pairs per unit of slope. Of two equally good skews, it selects the smaller. */
const SKEW_PENALTY = 6;
const MAX_CANDIDATE_COUNT = 3;
const MIN_CANDIDATE_SCORE_FRACTION = 0.6;
const MIN_ELONGATED_TEXT_LENGTH = 5;

function listSymmetricSteps(step: number, stepCount: number): number[] {
  return Array.from({ length: 2 * stepCount + 1 }, (_, index) => (index - stepCount) * step);
}

function listPairs(sortedBoxes: OcrLine[], getPosition: GetPosition): BoxPair[] {
  return sortedBoxes.flatMap((box, index) =>
    sortedBoxes
      .slice(index + 1, index + 1 + NEIGHBOR_COUNT)
      .filter((neighbor) => !overlapHorizontally(box, neighbor))
      .map((neighbor) => ({
        deltaX: getCenterX(neighbor) - getCenterX(box),
        deltaY: getCenterY(neighbor) - getCenterY(box),
        position: getPosition(box),
      })),
  );
}

function scoreSkew({ slope, slopeChange }: Skew, pairs: BoxPair[], maxOffset: number): number {
  let score = -SKEW_PENALTY * (Math.abs(slope) + Math.abs(slopeChange));
  for (const { deltaX, deltaY, position } of pairs) {
    const offset = Math.abs(deltaY - (slope + slopeChange * position) * deltaX);
    score += offset < maxOffset ? 1 - offset / maxOffset : 0;
  }
  return score;
}

/** Evenly spaced rows also align when each price moves by one row, so there are several maxima. */
function listLikelySkews(pairs: BoxPair[], maxOffset: number): Skew[] {
  const skews = SLOPES.flatMap((slope) => {
    const variants = SLOPE_CHANGES.map((slopeChange) => ({
      slope,
      slopeChange,
      score: scoreSkew({ slope, slopeChange }, pairs, maxOffset),
    }));
    return findMaximum(variants, ({ score }) => score) ?? [];
  });
  const minScore = Math.max(...skews.map(({ score }) => score)) * MIN_CANDIDATE_SCORE_FRACTION;
  const getScore = (index: number): number => skews[index]?.score ?? -Infinity;
  return skews
    .filter(
      ({ score }, index) => score >= Math.max(minScore, getScore(index - 1), getScore(index + 1)),
    )
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_CANDIDATE_COUNT);
}

function deskewBoxes(boxes: OcrLine[]): OcrLine[][] {
  const sortedBoxes = boxes.toSorted((first, second) => getCenterY(first) - getCenterY(second));
  const top = Math.min(...boxes.map(getCenterY));
  const pageHeight = Math.max(...boxes.map(getCenterY)) - top || 1;
  const getPosition: GetPosition = (box) => (getCenterY(box) - top) / pageHeight - 0.5;
  const centerX = calculateMedian(boxes.map(getCenterX));
  const maxOffset = calculateMedian(boxes.map(({ height }) => height)) * MAX_ALIGNMENT_OFFSET;
  const skews = listLikelySkews(listPairs(sortedBoxes, getPosition), maxOffset);
  return skews.map(({ slope, slopeChange }) =>
    boxes.map((box) => {
      const rowSlope = slope + slopeChange * getPosition(box);
      // The upright box around slanted text is higher than the text.
      const height = Math.max(box.height - Math.abs(rowSlope) * box.width, box.height / 3);
      const centerY = getCenterY(box) - rowSlope * (getCenterX(box) - centerX);
      return { ...box, x: box.x + slope * getCenterY(box), y: centerY - height / 2, height };
    }),
  );
}

function rotateQuarterTurn({ text, x, y, width, height }: OcrLine): OcrLine {
  return { text, x: -y - height, y: x, width: height, height: width };
}

function listOrientations(boxes: OcrLine[]): OcrLine[][] {
  const longBoxes = boxes.filter(({ text }) => text.length >= MIN_ELONGATED_TEXT_LENGTH);
  if (longBoxes.filter(({ width, height }) => height > width).length <= longBoxes.length / 2) {
    return [boxes];
  }
  const rotatedBoxes = boxes.map(rotateQuarterTurn);
  return [rotatedBoxes, rotatedBoxes.map(rotateQuarterTurn).map(rotateQuarterTurn)];
}

/** Returns the ways to make the rows of a slanted or sideways photo level, the likeliest first. */
export function listLevelLayouts(boxes: OcrLine[]): OcrLine[][] {
  return listOrientations(boxes).flatMap(deskewBoxes);
}
