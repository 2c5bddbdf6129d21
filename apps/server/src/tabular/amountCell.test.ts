import { detectDecimalMark, parseAmountCell } from './amountCell';

test.each([
  ['600', 60_000],
  ['16,55', 1_655],
  ['$1,234.50', 123_450],
  ['1.234,50 €', 123_450],
  ['1\u00a0234,5', 123_450],
  ["CHF 1'234.50", 123_450],
  ['8.025E+01', 8_025],
  ['１２．５０', 1_250],
  ['12,-', 1_200],
  ['12.3456', 1_235],
  ["'-5.5'", -550],
  ['($5.50)', -550],
])('reads %s as %i minor units', (cell, expectedMinor) => {
  expect(parseAmountCell(cell, 'USD', null)).toEqual({ status: 'parsed', value: expectedMinor });
});

test.each(['', 'n/a', '12k', '10-20', '1.2.3', '5 PCS', '99999999999999'])(
  'refuses "%s"',
  (cell) => {
    expect(parseAmountCell(cell, 'USD', null)).toEqual({ status: 'invalid' });
  },
);

test('reports 1.234 as ambiguous when the column has no decimal mark', () => {
  expect(parseAmountCell('1.234', 'EUR', null)).toEqual({
    status: 'ambiguous',
    readings: [123, 123_400],
  });
});

test('reads 1.234 as thousands when another cell has a decimal comma', () => {
  const decimalMark = detectDecimalMark(['1.234', '16,55']);

  expect(parseAmountCell('1.234', 'EUR', decimalMark).value).toBe(123_400);
});

test('reads 1,073 as thousands in a currency without decimals', () => {
  expect(parseAmountCell('1,073', 'JPY', null).value).toBe(1_073);
});

test('detects no decimal mark when the cells disagree', () => {
  expect(detectDecimalMark(['16.55', '16,55'])).toBeNull();
});
