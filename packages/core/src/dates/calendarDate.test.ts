import {
  addDays,
  addMonths,
  countDaysBetween,
  getCalendarDate,
  isCalendarDate,
} from './calendarDate';

test('isCalendarDate accepts a leap day', () => {
  expect(isCalendarDate('2024-02-29')).toBe(true);
});

test.each(['2027-02-29', '2027-13-01', '2027-1-8', '2027-01-08T00:00:00Z', ''])(
  'isCalendarDate rejects "%s"',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);

test('addDays crosses a year boundary', () => {
  expect(addDays('2027-01-03', -7)).toBe('2026-12-27');
});

test('addMonths clamps to the end of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('countDaysBetween counts a leap day', () => {
  expect(countDaysBetween('2024-01-01', '2025-01-01')).toBe(366);
});

test.each([
  ['Pacific/Honolulu', '2027-01-08'],
  ['Pacific/Kiritimati', '2027-01-09'],
])('getCalendarDate returns the local date in %s', (timeZone, expectedDate) => {
  expect(getCalendarDate(new Date('2027-01-08T12:00:00Z'), timeZone)).toBe(expectedDate);
});
