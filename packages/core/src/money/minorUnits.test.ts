import { convertDecimalToMinor, convertMinorToDecimal } from './minorUnits';

describe('convertDecimalToMinor', () => {
  test.each([
    ['19.99', 'USD', 1_999],
    ['1500', 'JPY', 1_500],
    ['1.250', 'KWD', 1_250],
    ['.5', 'USD', 50],
    ['-5.5', 'USD', -550],
  ])('converts %s %s to %i', (decimal, currency, expectedMinor) => {
    expect(convertDecimalToMinor(decimal, currency)).toBe(expectedMinor);
  });

  test('rounds half a minor unit away from zero without a binary rounding error', () => {
    expect(convertDecimalToMinor('1.005', 'USD')).toBe(101);
  });

  test.each(['', '.', '-', '1,000', '1e3', '12 USD'])('returns null for "%s"', (decimal) => {
    expect(convertDecimalToMinor(decimal, 'USD')).toBeNull();
  });
});

describe('convertMinorToDecimal', () => {
  test.each([
    [123_450, 'USD', '1234.50'],
    [1_500, 'JPY', '1500'],
    [1_250, 'KWD', '1.250'],
  ])('converts %i %s to %s', (amountMinor, currency, expectedDecimal) => {
    expect(convertMinorToDecimal(amountMinor, currency)).toBe(expectedDecimal);
  });
});
