import fc from 'fast-check';
import { formatAmountInput, parseAmountInput } from './amountInput';
import { MAX_AMOUNT_MINOR } from './minorUnits';

test('reads 16,55 as 16.55 in a German locale', () => {
  expect(parseAmountInput('16,55', 'EUR', 'de-DE')).toBe(1_655);
});

test.each([
  ['1,000', 'en-US', 100_000],
  ['1.000', 'de-DE', 100_000],
  ['1 234,50', 'fr-FR', 123_450],
  ['1’234.50', 'de-CH', 123_450],
  ['12,34,567', 'en-IN', 123_456_700],
])('reads the grouping separator of "%s" in %s', (input, locale, expectedMinor) => {
  expect(parseAmountInput(input, 'EUR', locale)).toBe(expectedMinor);
});

test.each([
  ['ar-EG', '١٦٫٥٥'],
  ['fa-IR', '۱۶٫۵۵'],
  ['bn-BD', '১৬.৫৫'],
])('reads the digits and decimal mark of the %s keypad', (locale, input) => {
  expect(parseAmountInput(input, 'USD', locale)).toBe(1_655);
});

test('accepts the other decimal mark where it cannot be a grouping separator', () => {
  expect(parseAmountInput('16.55', 'EUR', 'de-DE')).toBe(1_655);
});

test('ignores a currency symbol around a pasted amount', () => {
  expect(parseAmountInput(' $19.99 ', 'USD', 'en-US')).toBe(1_999);
});

test('retains the three decimals of KWD', () => {
  expect(parseAmountInput('1.250', 'KWD', 'en-US')).toBe(1_250);
});

test('returns null for more decimals than the currency has', () => {
  expect(parseAmountInput('1500.5', 'JPY', 'en-US')).toBeNull();
});

test('returns null for three decimals instead of reading them as a thousands group', () => {
  expect(parseAmountInput('1.999', 'USD', 'en-US')).toBeNull();
});

test.each(['', 'abc', '-5', '1.2.3', '1,2,3', '12x'])('returns null for "%s"', (input) => {
  expect(parseAmountInput(input, 'USD', 'en-US')).toBeNull();
});

test('parses every formatted amount back to the same amount', () => {
  const property = fc.property(
    fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }),
    fc.constantFrom('USD', 'JPY', 'KWD'),
    fc.constantFrom('en-US', 'de-DE', 'fr-FR'),
    (amountMinor, currency, locale) => {
      const input = formatAmountInput({ amountMinor, currency }, locale);
      expect(parseAmountInput(input, currency, locale)).toBe(amountMinor);
    },
  );

  fc.assert(property, { seed: 1 });
});
