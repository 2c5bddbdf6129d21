import { formatCompactAmount, formatEstimate, formatPrice, formatSignedPrice } from './formatMoney';

describe('formatPrice', () => {
  test('shows no decimals for JPY', () => {
    expect(formatPrice({ amountMinor: 1_500, currency: 'JPY' }, 'en-US')).toBe('¥1,500');
  });

  test('shows three decimals for KWD', () => {
    expect(formatPrice({ amountMinor: 1_250, currency: 'KWD' }, 'en-US')).toBe('KWD\u00a01.250');
  });
});

describe('formatEstimate', () => {
  test.each([
    [75_015, '$750'],
    [425, '$4.25'],
    [0, '$0'],
  ])('formats %i as %s', (amountMinor, expectedText) => {
    expect(formatEstimate({ amountMinor, currency: 'USD' }, 'en-US')).toBe(expectedText);
  });
});

describe('formatSignedPrice', () => {
  test.each([
    [8_600, '+$86.00'],
    [-38_900, '−$389.00'],
    [0, '$0.00'],
  ])('formats %i as %s', (amountMinor, expectedText) => {
    expect(formatSignedPrice({ amountMinor, currency: 'USD' }, 'en-US')).toBe(expectedText);
  });
});

describe('formatCompactAmount', () => {
  test.each([
    [999_900, '$9,999'],
    [2_691_000, '$26.9K'],
    [99_999_900, '$1.0M'],
  ])('formats %i as %s', (amountMinor, expectedText) => {
    expect(formatCompactAmount({ amountMinor, currency: 'USD' }, 'en-US')).toBe(expectedText);
  });

  test('puts the suffix before a trailing currency symbol', () => {
    expect(formatCompactAmount({ amountMinor: 2_691_000, currency: 'EUR' }, 'de-DE')).toBe(
      '26,9K\u00a0€',
    );
  });
});
