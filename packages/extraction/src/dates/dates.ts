import {
  countDaysBetween,
  isCalendarDate,
  normalizeText,
  type CalendarDate,
} from '@inventory/core';

import { findMaximum } from '../collections';
import { LANGUAGES } from '../labels/labels';
import { createKey } from '../labels/phraseSet';

/** Decides a date such as 06/10/2026: the reading nearest to `referenceDate`, if there is one. */
export type DateHints = { referenceDate: CalendarDate | null; isMonthFirst: boolean };

/** `precedingKey` is the key of the text before the date, where its label is. */
export type PrintedDate = { date: CalendarDate; precedingKey: string };

const MONTH_NUMBER_BY_NAME = new Map(
  LANGUAGES.flatMap(({ months }) =>
    months.split(',').flatMap((spellings, monthIndex) =>
      createKey(spellings)
        .split(' ')
        .map((spelling) => [spelling, String(monthIndex + 1)] as const),
    ),
  ),
);

const MONTH = `(?<month>${[...MONTH_NUMBER_BY_NAME.keys()].join('|')})`;
const DAY = String.raw`(?<day>\d{1,2})(?:st|nd|rd|th|er|o)?`;
const YEAR = String.raw`(?<year>(?:19|20)\d\d)(?!\d)`;
const DATE_PATTERNS = [
  String.raw`\b${YEAR}[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})(?![\d-])`,
  String.raw`\b${DAY}\.?[ /-]?(?:de |of )?${MONTH}\.?,?[ /-]?(?:del? )?${YEAR}`,
  String.raw`\b${MONTH}\.?[ -]${DAY}(?:, ?|[ -])${YEAR}`,
  String.raw`\b${DAY}-${MONTH}-(?<year>\d\d)\b`,
  String.raw`(?<![\w./-])(?<first>\d{1,2})(?<separator>[-/.])(?<second>\d{1,2})\k<separator>(?<year>(?:19|20)?\d\d)(?![-/.]?\d)`,
].map((source) => new RegExp(source));

function formatDate(year = '', month = '', day = ''): string {
  const monthNumber = MONTH_NUMBER_BY_NAME.get(month) ?? month;
  return `${year.padStart(4, '20')}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function listReadings({ groups = {} }: RegExpExecArray, isMonthFirst: boolean): string[] {
  const { year, month, day, first, second, separator } = groups;
  if (month !== undefined) {
    return [formatDate(year, month, day)];
  }
  const readings = [formatDate(year, second, first), formatDate(year, first, second)];
  return isMonthFirst && separator !== '.' ? readings.reverse() : readings;
}

/** Finds a date with a year, in figures or with a month name in any supported language. */
export function findDate(text: string, hints: DateHints): PrintedDate | null {
  if (!/\d\d/.test(text)) {
    return null;
  }
  const { referenceDate, isMonthFirst } = hints;
  const normalizedText = normalizeText(text);
  for (const pattern of DATE_PATTERNS) {
    const match = pattern.exec(normalizedText);
    const readings = match ? listReadings(match, isMonthFirst).filter(isCalendarDate) : [];
    const date = findMaximum(readings, (reading) =>
      referenceDate === null ? 0 : -Math.abs(countDaysBetween(reading, referenceDate)),
    );
    if (date !== undefined) {
      return { date, precedingKey: createKey(normalizedText.slice(0, match?.index)) };
    }
  }
  return null;
}
