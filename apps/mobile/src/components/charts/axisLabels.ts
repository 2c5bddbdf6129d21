import { addDays, countDaysBetween, type CalendarDate, type DateStyle } from '@inventory/core';
import type { PlottedPoint } from './chartGeometry';

// `minGap` is the least distance between the centers of two labels of that style, in points.
const DAY_SCALE = { style: 'monthDay', fractions: [0, 0.5, 1], minGap: 68 } as const;
// No label at 0: this chart starts at the screen's edge, which would shift that label.
const MONTH_SCALE = {
  style: 'month',
  fractions: [1 / 6, 2 / 6, 3 / 6, 4 / 6, 5 / 6],
  minGap: 44,
} as const;
const YEAR_SCALE = { style: 'shortMonthYear', fractions: [0, 0.5, 1], minGap: 80 } as const;
const MAX_DAY_SCALE_SPAN_DAYS = 150;
const MAX_MONTH_SCALE_SPAN_DAYS = 380;

export type AxisLabel = { x: number; text: string; isEmphasized: boolean };

type DateScale = { style: DateStyle; fractions: readonly number[]; minGap: number };

function selectDateScale(spanDays: number, hasForecast: boolean): DateScale {
  if (spanDays <= MAX_DAY_SCALE_SPAN_DAYS) {
    return DAY_SCALE;
  }
  // A month with no year is read as a past one.
  return spanDays <= MAX_MONTH_SCALE_SPAN_DAYS && !hasForecast ? MONTH_SCALE : YEAR_SCALE;
}

/** Returns evenly spaced date labels, without those that would overlap the label of `marker`. */
export function listDateLabels(
  points: readonly PlottedPoint[],
  marker: PlottedPoint,
  formatDate: (date: CalendarDate, style: DateStyle) => string,
): AxisLabel[] {
  const firstPoint = points[0] ?? marker;
  const lastPoint = points.at(-1) ?? marker;
  const spanDays = countDaysBetween(firstPoint.date, lastPoint.date);
  const { style, fractions, minGap } = selectDateScale(spanDays, lastPoint.date > marker.date);
  return fractions
    .map((fraction) => ({
      x: firstPoint.x + fraction * (lastPoint.x - firstPoint.x),
      text: formatDate(addDays(firstPoint.date, Math.round(fraction * spanDays)), style),
      isEmphasized: false,
    }))
    .filter(({ x }) => Math.abs(x - marker.x) >= minGap);
}
