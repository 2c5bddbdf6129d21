import { detectDateOrder, parseDateCell } from './dateCell';

test.each([
  '2027-01-08',
  '2027/1/8',
  '20270108',
  '2027-01-08 23:30:00',
  '08.01.2027',
  'Jan 8, 2027',
  '8 janvier 2027',
  '8-Jan-27',
  '46395',
])('reads %s as 8 January 2027', (cell) => {
  expect(parseDateCell(cell, null, 'Pacific/Honolulu')).toEqual({
    status: 'parsed',
    value: '2027-01-08',
  });
});

test.each(['', 'soon', '2027-02-30', '31/31/2027'])('refuses "%s"', (cell) => {
  expect(parseDateCell(cell, null, 'UTC')).toEqual({ status: 'invalid' });
});

test.each(['2027-01-09T03:00:00Z', '01/09/2027 03:00:00 UTC'])(
  'converts the instant %s to the date in timeZone',
  (cell) => {
    expect(parseDateCell(cell, 'month_first', 'America/New_York').value).toBe('2027-01-08');
  },
);

test('reads the year 85 as 1985', () => {
  expect(parseDateCell('3/14/85', null, 'UTC').value).toBe('1985-03-14');
});

test('reports 01/02/2027 as ambiguous when the column has no order', () => {
  expect(parseDateCell('01/02/2027', null, 'UTC')).toEqual({
    status: 'ambiguous',
    readings: ['2027-02-01', '2027-01-02'],
  });
});

test.each([
  ['28/08/2025 01:26PM', '2027-02-01'],
  ['8/28/25', '2027-01-02'],
])('beside %s, reads 01/02/2027 as %s', (otherCell, expectedDate) => {
  const dateOrder = detectDateOrder(['01/02/2027', otherCell]);

  expect(parseDateCell('01/02/2027', dateOrder, 'UTC').value).toBe(expectedDate);
});
