import { CURRENCIES_BY_SYMBOL, CURRENCY_CODES } from '../amounts/currencyMarks';
import { findColumnKind } from '../labels/columnLabel';
import { compileLabels } from '../labels/labels';
import { findChargeKind, findSummaryKind, isMaskedCardNumber } from '../labels/summaryLabel';
import { createLine, isTextLine, type Line } from './line';

/** Returns the text of `first` and `second` as one line, or null to keep them apart. */
type JoinRule = (first: Line, second: Line, lineBefore: Line | undefined) => string | null;

const CURRENCY_MARKS = new Set([...Object.keys(CURRENCIES_BY_SYMBOL), ...CURRENCY_CODES]);
const FREE_WORDS = compileLabels('free');
const ATTRIBUTE_LABELS = compileLabels('attribute', 'productCode');
const INCLUSIONS = compileLabels('inclusion');
const SUMMARY_QUALIFIERS = compileLabels('summaryQualifier');
const REMARKS = compileLabels('remark');
const NUMBER_PATTERN = /^-?\d[\d., ]*$/;
const MULTIPLIER_PATTERN = /[x×] ?\d+$|^\d+ ?[x×] /;

export function isAmountLine(line: Line): boolean {
  return line.amounts[0] ? line.amounts[0].startIndex <= 1 : FREE_WORDS.matchesWhole(line.key);
}

/** Joins "€" or "×" to the number in the next cell. */
function joinSignAndNumber(sign: Line, number: Line): string | null {
  const isSign = CURRENCY_MARKS.has(sign.text) || /^[x×]$/.test(sign.text);
  return isSign && NUMBER_PATTERN.test(number.text) ? `${sign.text} ${number.text}` : null;
}

function joinNumberAndSign(number: Line, sign: Line): string | null {
  return joinSignAndNumber(sign, number);
}

/** Drops a remark such as "(2 items)", "Ground" or "****1234" between a label and its amount. */
function removeLabelRemark(label: Line, remark: Line): string | null {
  const isRemark =
    remark.text.startsWith('(') ||
    INCLUSIONS.matchesStart(remark.key) ||
    INCLUSIONS.matchesEnd(remark.key) ||
    (SUMMARY_QUALIFIERS.matchesWhole(remark.key) && findSummaryKind(label.text) === 'shipping') ||
    isMaskedCardNumber(remark.text);
  const isDropped =
    isRemark &&
    !isAmountLine(remark) &&
    label.amounts.length === 0 &&
    (findSummaryKind(label.text) ?? findChargeKind(label.text));
  return isDropped ? label.text : null;
}

/** "Delivery by May 3" describes an item, and "UPS delivery" labels a charge. */
function isChargeLabel({ text, key }: Line): boolean {
  const isEstimate = /\d/.test(key) && REMARKS.matchesStart(key);
  return !isEstimate && findChargeKind(text) !== undefined;
}

function isValueOf(label: Line, value: Line, lineBefore: Line | undefined): boolean {
  const columnKind = findColumnKind(label.key);
  if (isAmountLine(value)) {
    // Within an item's cell, "Free delivery" describes the item and the amount is the item's price.
    const isLastLineOfCell =
      lineBefore?.cellIndex === label.cellIndex &&
      label.cellIndex !== value.cellIndex &&
      isTextLine(lineBefore) &&
      lineBefore.amounts.length === 0;
    const isLabel =
      (columnKind ?? findSummaryKind(label.text)) !== undefined || isChargeLabel(label);
    return isLabel && !isLastLineOfCell && !MULTIPLIER_PATTERN.test(label.text);
  }
  if (columnKind !== 'quantityLabel' && !ATTRIBUTE_LABELS.matchesWhole(label.key)) {
    return false;
  }
  const isInHeaderRow = [lineBefore, value].some((line) => line && findColumnKind(line.key));
  return !isInHeaderRow && (columnKind !== 'quantityLabel' || NUMBER_PATTERN.test(value.text));
}

function joinLabelAndValue(label: Line, value: Line, lineBefore: Line | undefined): string | null {
  const hasOwnValue =
    (label.amounts.length > 0 && !label.text.endsWith(')')) || /: ?\S*[\p{Sc}\d]/u.test(label.text);
  return !hasOwnValue && isValueOf(label, value, lineBefore)
    ? `${label.text.replace(/ ?:$/, '')}: ${value.text}`
    : null;
}

function applyJoinRule(lines: Line[], joinRule: JoinRule): Line[] {
  const joinedLines: Line[] = [];
  for (const line of lines) {
    const previousLine = joinedLines.at(-1);
    const isTextPair = previousLine && isTextLine(previousLine) && isTextLine(line);
    const text = isTextPair ? joinRule(previousLine, line, joinedLines.at(-2)) : null;
    if (previousLine && text !== null) {
      joinedLines[joinedLines.length - 1] = createLine(text, previousLine);
    } else {
      joinedLines.push(line);
    }
  }
  return joinedLines;
}

/** Gives each known label and its value one line, "Label: value", however the layout split them. */
export function joinLabelledValues(lines: Line[]): Line[] {
  const joinRules = [joinSignAndNumber, joinNumberAndSign, removeLabelRemark, joinLabelAndValue];
  return joinRules.reduce(applyJoinRule, lines);
}
