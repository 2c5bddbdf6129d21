import type { ImportAmbiguities, ImportOptions, ImportQuestion } from '@inventory/core';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hash from 'lucide-react-native/icons/hash';
import type { Formatters } from '../../../formatting';

type Answer = {
  /** How the question's example is read with this answer. */
  reading: string;
  label: string;
  changes: Partial<ImportOptions>;
};

export type Question = {
  optionName: ImportQuestion;
  icon: LucideIcon;
  topic: string;
  title: string;
  answers: Answer[];
};

/** Has no separator, which would be as ambiguous as the cell. */
function describeNumber(value: number): string {
  return Number.isInteger(value) ? String(value) : `About ${Math.round(value)}`;
}

export function listQuestions(
  { dateOrder, decimalMark }: ImportAmbiguities,
  { formatDate }: Formatters,
): Question[] {
  const questions: Question[] = [];
  if (dateOrder) {
    const { cell, readings } = dateOrder;
    questions.push({
      optionName: 'dateOrder',
      icon: CalendarDays,
      topic: 'Dates',
      title: `Which day is ${cell}?`,
      answers: [
        {
          reading: formatDate(readings.day_first),
          label: 'Day first',
          changes: { dateOrder: 'day_first' },
        },
        {
          reading: formatDate(readings.month_first),
          label: 'Month first',
          changes: { dateOrder: 'month_first' },
        },
      ],
    });
  }
  if (decimalMark) {
    const { cell, readings } = decimalMark;
    questions.push({
      optionName: 'decimalMark',
      icon: Hash,
      topic: 'Numbers',
      title: `How much is ${cell}?`,
      answers: [
        {
          reading: describeNumber(readings['.']),
          label: 'Decimal point',
          changes: { decimalMark: '.' },
        },
        {
          reading: describeNumber(readings[',']),
          label: 'Decimal comma',
          changes: { decimalMark: ',' },
        },
      ],
    });
  }
  return questions;
}
