import type { OcrLine } from '@inventory/core';

import { findMaximum } from '../../collections';
import {
  calculateMedian,
  getCenterX,
  getCenterY,
  listNeighbors,
  overlapHorizontally,
} from '../boxes';

/** Rows have `slope` at the page's middle. Perspective adds `slopeChange` from top to bottom. */
type Skew = { slope: number; slopeChange: number };

/** Two boxes that may share a row. `position` runs from -0.5 at the top to 0.5 at the bottom. */
type BoxPair = { deltaX: number; deltaY: number; position: number };

type GetPosition = (box: OcrLine) => number;

const MAX_SLOPE = 0.28;
const SLOPES = listSymmetricSteps(MAX_SLOPE, 45);
const SLOPE_CHANGES = listSymmetricSteps(0.1, 4);
const NEIGHBOR_COUNT = 14;
/** As a fraction of the text's height. */
const MAX_ALIGNMENT_OFFSET = 0.4;
/** In aligned pairs, for each unit of slope by which a skew differs from the margins' rotation. */
const SKEW_PENALTY = 14;
const MAX_CANDIDATE_COUNT = 3;
/** In aligned pairs, below the best skew's score. */
const MAX_CANDIDATE_SCORE_DEFICIT = 4;
const MIN_ELONGATED_TEXT_LENGTH = 5;

function listSymmetricSteps(maximum: number, stepCount: number): number[] {
  return Array.from({ length: 2 * stepCount + 1 }, (_, index) => (index / stepCount - 1) * maximum);
}

/** Returns the slope of rows that are perpendicular to the left margin. */
function estimateRotation(neighbors: [OcrLine, OcrLine][]): number {
  const slopes = neighbors.map(
    ([upper, lower]) => (upper.x - lower.x) / (getCenterY(lower) - getCenterY(upper)),
  );
  return calculateMedian(slopes.filter((slope) => Math.abs(slope) <= MAX_SLOPE));
}

function listRowPairs(neighbors: [OcrLine, OcrLine][], getPosition: GetPosition): BoxPair[] {
  return neighbors
    .filter(([upper, lower]) => !overlapHorizontally(upper, lower))
    .map(([upper, lower]) => ({
      deltaX: getCenterX(lower) - getCenterX(upper),
      deltaY: getCenterY(lower) - getCenterY(upper),
      position: getPosition(upper),
    }))
    .filter(({ deltaX, deltaY }) => deltaY <= Math.abs(deltaX) * MAX_SLOPE);
}

function countAlignedPairs(
  { slope, slopeChange }: Skew,
  pairs: BoxPair[],
  maxOffset: number,
): number {
  let score = 0;
  for (const { deltaX, deltaY, position } of pairs) {
    const offset = Math.abs(deltaY - (slope + slopeChange * position) * deltaX);
    score += offset < maxOffset ? 1 - offset / maxOffset : 0;
  }
  return score;
}

/** Evenly spaced rows also align when each price moves by one row, so there are several maxima. */
function listLikelySkews(pairs: BoxPair[], maxOffset: number, rotation: number): Skew[] {
  const skews = SLOPES.flatMap((slope) => {
    const variants = SLOPE_CHANGES.map((slopeChange) => ({
      slope,
      slopeChange,
      score:
        countAlignedPairs({ slope, slopeChange }, pairs, maxOffset) -
        SKEW_PENALTY * (Math.abs(slope - rotation) + Math.abs(slopeChange)),
    }));
    return findMaximum(variants, ({ score }) => score) ?? [];
  });
  const minScore = Math.max(...skews.map(({ score }) => score)) - MAX_CANDIDATE_SCORE_DEFICIT;
  const getScore = (index: number): number => skews[index]?.score ?? -Infinity;
  return skews
    .filter(
      ({ score }, index) => score >= Math.max(minScore, getScore(index - 1), getScore(index + 1)),
    )
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_CANDIDATE_COUNT);
}

function deskewBoxes(boxes: OcrLine[]): OcrLine[][] {
  const top = Math.min(...boxes.map(getCenterY));
  const pageHeight = Math.max(...boxes.map(getCenterY)) - top || 1;
  const getPosition: GetPosition = (box) => (getCenterY(box) - top) / pageHeight - 0.5;
  const centerX = calculateMedian(boxes.map(getCenterX));
  const maxOffset = calculateMedian(boxes.map(({ height }) => height)) * MAX_ALIGNMENT_OFFSET;
  const neighbors = listNeighbors(boxes, NEIGHBOR_COUNT);
  const skews = listLikelySkews(
    listRowPairs(neighbors, getPosition),
    maxOffset,
    estimateRotation(neighbors),
  );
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
