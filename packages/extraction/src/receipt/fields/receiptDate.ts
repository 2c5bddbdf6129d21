import { groupBy, type CalendarDate } from '@inventory/core';

import { findMaximum, sumValues } from '../../collections';
import { findDate } from '../../dates/dates';
import { compileLabels } from '../../labels/labels';
import { createPhraseSet } from '../../labels/phraseSet';
import type { Line } from '../../normalize/line';

type Candidate = { date: CalendarDate; score: number };

const DATE_LABELS = compileLabels('orderDate');
const DEADLINE_WORDS = createPhraseSet(
  `return*, refund*, exchange*, expir*, until, thru, through, before, after, valid, ends,
  warranty, due date, deliver*, bis, gültig, umtausch*, garantie, jusqu, avant, valable, hasta,
  entro, geldig`,
);
const MONTH_FIRST_CURRENCIES = ['USD', 'CAD', 'PHP'];
const TIME_PATTERN = /\d:[0-5]\d/;
/** A year outside this range was misread. */
const PLAUSIBLE_YEAR_PATTERN = /^(?:19[89]|20[0-4])/;

/** Rewrites "9N0V2016", "17 Mar 18", "12/ 03/2024" and "2026年2月8日" for `findDate`. */
function normalizeDates(text: string): string {
  return text
    .replace(/N0V|0CT/gi, (month) => month.replace('0', 'O'))
    .replace(/-(?=\d\d:\d\d)/, ' ')
    .replace(/(?<=\d) ?([/.]) ?(?=\d)/g, '$1')
    .replace(/\b(\d{1,2})[ /]?([a-z]{3})[ /']{0,2}(\d\d)(?![\d:,.]| \d{4})/i, '$1-$2-$3')
    .replace(/(\d{4})年 ?(\d\d?)月 ?(\d\d?)日/, ' $1-$2-$3 ');
}

function readCandidate(line: Line, previousKey: string, isMonthFirst: boolean): Candidate | null {
  const printedDate = findDate(normalizeDates(line.text), { referenceDate: null, isMonthFirst });
  if (!printedDate || !PLAUSIBLE_YEAR_PATTERN.test(printedDate.date)) {
    return null;
  }
  const { date, precedingKey } = printedDate;
  const hasTime = TIME_PATTERN.test(line.text);
  const hasLabel =
    DATE_LABELS.matchesPart(precedingKey) ||
    (precedingKey === '' && DATE_LABELS.matchesStart(previousKey));
  // The sentence that states a deadline can start on the previous row.
  const contextKey = hasLabel ? precedingKey : `${previousKey} ${precedingKey}`;
  if (!hasTime && DEADLINE_WORDS.matchesPart(contextKey)) {
    return null;
  }
  return { date, score: 1 + 2 * Number(hasTime) + Number(hasLabel) };
}

/** Prefers a date that has a time or a label, or is repeated. Deadlines are never returned. */
export function findReceiptDate(lines: Line[], currency: string): CalendarDate | null {
  const isMonthFirst = MONTH_FIRST_CURRENCIES.includes(currency);
  const candidates = lines.flatMap(
    (line, index) => readCandidate(line, lines[index - 1]?.key ?? '', isMonthFirst) ?? [],
  );
  const groups = [...groupBy(candidates, ({ date }) => date).values()];
  const bestGroup = findMaximum(groups, (group) => sumValues(group.map(({ score }) => score)));
  return bestGroup?.[0]?.date ?? null;
}
