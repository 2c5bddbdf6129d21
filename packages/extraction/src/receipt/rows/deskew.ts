import { groupBy, type OcrLine } from '@inventory/core';

import { findMaximum } from '../../collections';
import {
  calculateMedian,
  getCenterX,
  getCenterY,
  listNeighbors,
  haveHorizontalOverlap,
} from '../boxes';

/** Rows have `slope` at the page's middle. Perspective adds `slopeChange` from top to bottom. */
type Skew = { slope: number; slopeChange: number };

/** Two boxes that may share a row. `position` runs from -0.5 at the top to 0.5 at the bottom. */
type BoxPair = { deltaX: number; deltaY: number; position: number };

type Neighbors = [upper: OcrLine, lower: OcrLine][];

type GetPosition = (box: OcrLine) => number;

const MAX_SLOPE = 0.28;
const SLOPES = listSymmetricSteps(MAX_SLOPE, 45);
const SLOPE_CHANGES = listSymmetricSteps(0.1, 4);
const NEIGHBOR_COUNT = 14;
/** As a fraction of the text's height. */
const MAX_ALIGNMENT_OFFSET = 0.4;
const MAX_CANDIDATE_COUNT = 3;
/** A score is the fraction of aligned boxes, less this times the deviation from the margin. */
const SKEW_PENALTY = 0.45;
const MAX_CANDIDATE_SCORE_DEFICIT = 0.15;
const MIN_ELONGATED_TEXT_LENGTH = 5;

function listSymmetricSteps(maximum: number, stepCount: number): number[] {
  return Array.from({ length: 2 * stepCount + 1 }, (_, index) => (index / stepCount - 1) * maximum);
}

/** Returns the slope of rows that are perpendicular to the left margin. */
function estimateRotation(neighbors: Neighbors): number {
  const slopes = neighbors.map(
    ([upper, lower]) => (upper.x - lower.x) / (getCenterY(lower) - getCenterY(upper)),
  );
  return calculateMedian(slopes.filter((slope) => Math.abs(slope) <= MAX_SLOPE));
}

/** Returns, for each box, its pairs with the boxes to its left. */
function listRowPairs(neighbors: Neighbors, getPosition: GetPosition): BoxPair[][] {
  const pairs = neighbors
    .filter(([upper, lower]) => !haveHorizontalOverlap(upper, lower))
    .map(([upper, lower]) => ({
      rightBox: upper.x > lower.x ? upper : lower,
      deltaX: getCenterX(lower) - getCenterX(upper),
      deltaY: getCenterY(lower) - getCenterY(upper),
      position: getPosition(upper),
    }))
    .filter(({ deltaX, deltaY }) => deltaY <= Math.abs(deltaX) * MAX_SLOPE);
  return [...groupBy(pairs, ({ rightBox }) => rightBox).values()];
}

/** A box counts once, because a steep skew can align it with boxes of several rows. */
function countAlignedBoxes(skew: Skew, pairsByBox: BoxPair[][], maxOffset: number): number {
  let count = 0;
  for (const pairs of pairsByBox) {
    let minOffset = maxOffset;
    for (const { deltaX, deltaY, position } of pairs) {
      const offset = Math.abs(deltaY - (skew.slope + skew.slopeChange * position) * deltaX);
      minOffset = Math.min(minOffset, offset);
    }
    count += minOffset < maxOffset ? 1 - minOffset / maxOffset : 0;
  }
  return count;
}

/** Text cannot be steeper than the diagonal of its box, which is flattest for the long lines. */
function listPossibleSlopes(boxes: OcrLine[]): number[] {
  const medianWidth = calculateMedian(boxes.map(({ width }) => width));
  const longBoxes = boxes.filter(({ width }) => width >= medianWidth && width > 0);
  const maxSlope = calculateMedian(longBoxes.map(({ width, height }) => height / width));
  return SLOPES.filter((slope) => Math.abs(slope) <= maxSlope);
}

/** Evenly spaced rows also align when each price moves by one row, so there are several maxima. */
function listLikelySkews(boxes: OcrLine[], pairs: BoxPair[][], rotation: number): Skew[] {
  const maxOffset = calculateMedian(boxes.map(({ height }) => height)) * MAX_ALIGNMENT_OFFSET;
  const skews = listPossibleSlopes(boxes).flatMap((slope) => {
    const variants = SLOPE_CHANGES.map((slopeChange) => ({
      slope,
      slopeChange,
      score:
        countAlignedBoxes({ slope, slopeChange }, pairs, maxOffset) / boxes.length -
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
  const neighbors = listNeighbors(boxes, NEIGHBOR_COUNT);
  const rotation = estimateRotation(neighbors);
  const pairs = listRowPairs(neighbors, getPosition);
  return listLikelySkews(boxes, pairs, rotation).map(({ slope, slopeChange }) =>
    boxes.map((box) => {
      const rowSlope = slope + slopeChange * getPosition(box);
      // The upright box around slanted text is higher than the text.
      const height = Math.max(box.height - Math.abs(rowSlope) * box.width, box.height / 3);
      const centerY = getCenterY(box) - rowSlope * (getCenterX(box) - centerX);
      return { ...box, x: box.x + rotation * getCenterY(box), y: centerY - height / 2, height };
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
