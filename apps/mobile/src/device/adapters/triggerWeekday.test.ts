import { convertToTriggerWeekday } from './triggerWeekday';

test.each([
  ['Monday', 1, 2],
  ['Tuesday', 2, 3],
  ['Wednesday', 3, 4],
  ['Thursday', 4, 5],
  ['Friday', 5, 6],
  ['Saturday', 6, 7],
  ['Sunday', 7, 1],
])(
  'converts %s from ISO weekday %i to trigger weekday %i',
  (_name, isoWeekday, expectedWeekday) => {
    expect(convertToTriggerWeekday(isoWeekday)).toBe(expectedWeekday);
  },
);
