import { getNextRecapDate, listDueWeeks } from './recapWeeks';

const MONDAY = 1;
const WEDNESDAY = 3;
const PREVIOUS_WEEK = { weekStart: '2026-12-28', weekEnd: '2027-01-03' }; // Monday to Sunday

test.each([
  [1, '2027-01-11'],
  [2, '2027-01-12'],
  [3, '2027-01-13'],
  [4, '2027-01-14'],
  [5, '2027-01-15'],
  [6, '2027-01-09'],
  [7, '2027-01-10'],
])(
  'after Friday 8 January, the next recap on weekday %i is on %s',
  (recapWeekday, expectedDate) => {
    expect(getNextRecapDate('2027-01-08', recapWeekday)).toBe(expectedDate);
  },
);

test('the first week is the seven days before the latest recap day', () => {
  expect(listDueWeeks(undefined, MONDAY, '2027-01-08')).toEqual([PREVIOUS_WEEK]);
});

test('no week is due on the day before the recap day', () => {
  expect(listDueWeeks(PREVIOUS_WEEK, MONDAY, '2027-01-10')).toEqual([]);
});

describe('after the recap day changes from Monday to Wednesday', () => {
  test('a short week is due on that Wednesday', () => {
    expect(listDueWeeks(PREVIOUS_WEEK, WEDNESDAY, '2027-01-06')).toEqual([
      { weekStart: '2027-01-04', weekEnd: '2027-01-05' },
    ]);
  });

  test('no week is due when that Wednesday has passed', () => {
    expect(listDueWeeks(PREVIOUS_WEEK, WEDNESDAY, '2027-01-08')).toEqual([]);
  });

  test('the week of the next Wednesday includes the skipped days', () => {
    expect(listDueWeeks(PREVIOUS_WEEK, WEDNESDAY, '2027-01-13')).toEqual([
      { weekStart: '2027-01-04', weekEnd: '2027-01-12' },
    ]);
  });
});
