import { addDays, type CalendarDate } from '@inventory/core';

import { findDate, type DateHints, type PrintedDate } from '../dates/dates';
import { compileLabels } from '../labels/labels';
import { countWords } from '../labels/phraseSet';
import type { Line } from '../normalize/line';

const ORDER_DATE_LABELS = compileLabels('orderDate');
const OTHER_DATE_LABELS = compileLabels('otherDate');
const ID_LABELS = compileLabels('orderId', 'receiptId');

const MAX_LABEL_WORD_COUNT = 7;

function listDates(lines: Line[], hints: DateHints): PrintedDate[] {
  return lines.flatMap((line, index) => {
    const printedDate = findDate(line.text, hints);
    if (!printedDate) {
      return [];
    }
    const { date, precedingKey } = printedDate;
    // One unknown word before a date is its weekday, so the label is the previous line.
    const hasOwnLabel = countWords(precedingKey) > 1 || ORDER_DATE_LABELS.matchesPart(precedingKey);
    const previousKey = hasOwnLabel ? '' : (lines[index - 1]?.key ?? '');
    return { date, precedingKey: `${previousKey} ${precedingKey}`.trim() };
  });
}

/**
 * Returns the labelled order date, else the date beside the order number, else
 * `hints.referenceDate`, else the first date that is not a delivery date or a deadline.
 * @param hints - `referenceDate` is the date on which the document was sent.
 */
export function findOrderDate(lines: Line[], hints: DateHints): CalendarDate | null {
  // The shop's time zone can be one day ahead of the Date header's.
  const latestDate = hints.referenceDate && addDays(hints.referenceDate, 1);
  const dates = listDates(lines, hints).filter(
    ({ date, precedingKey }) =>
      !OTHER_DATE_LABELS.matchesPart(precedingKey) && (latestDate === null || date <= latestDate),
  );
  const labelledDates = dates.filter(
    ({ precedingKey }) => countWords(precedingKey) <= MAX_LABEL_WORD_COUNT,
  );
  const labelledDate =
    labelledDates.find(({ precedingKey }) => ORDER_DATE_LABELS.matchesPart(precedingKey)) ??
    labelledDates.find(({ precedingKey }) => ID_LABELS.matchesPart(precedingKey));
  const firstDate = dates[0]?.date ?? null;
  // A receipt for an evening's purchase can be sent after midnight.
  const isSentNextDay = firstDate !== null && addDays(firstDate, 1) === hints.referenceDate;
  return labelledDate?.date ?? (isSentNextDay ? firstDate : (hints.referenceDate ?? firstDate));
}
