import { findDate } from './dates';

function parseDate(text, hints = {}) {
  return findDate(text, { referenceDate: null, isMonthFirst: false, ...hints })?.date;
}

test.each([
  'March 4th, 2026',
  'Wed, 4 Mar 2026',
  '04-Mar-26',
  '2026-03-04',
  '04.03.26',
  '4. März 2026',
  '4 mars 2026',
  '4 de marzo de 2026',
  '4 marzo 2026',
  '4 mrt. 2026',
])('parses "%s"', (text) => {
  expect(parseDate(text)).toBe('2026-03-04');
});

test('reads the month first when isMonthFirst is set', () => {
  expect(parseDate('03/04/2026', { isMonthFirst: true })).toBe('2026-03-04');
});

test('selects the reading nearest to referenceDate', () => {
  expect(parseDate('03/04/2026', { isMonthFirst: true, referenceDate: '2026-04-03' })).toBe(
    '2026-04-03',
  );
});

test('selects the only reading that exists', () => {
  expect(parseDate('03/25/2026')).toBe('2026-03-25');
});

test('rejects a date that does not exist', () => {
  expect(parseDate('30 February 2026')).toBeUndefined();
});
