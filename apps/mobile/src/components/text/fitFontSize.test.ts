import { fitFontSize } from './fitFontSize';

test('keeps maxFontSize when the amount fits', () => {
  expect(fitFontSize('$18,433', 280, 42)).toBe(42);
});

test('shrinks a nine-digit price to the line width', () => {
  expect(fitFontSize('$123,456,789.00', 256, 36)).toBe(27); // 256 / (12 * 0.68 + 3 * 0.34)
});

test('reserves more width for the letters of a currency code than for digits', () => {
  expect(fitFontSize('CHF 123,456,789', 256, 36)).toBe(25); // 256 / (3 + 9 * 0.68 + 3 * 0.34)
});
