import { createNameKey, normalizeText } from './normalizeText';

test.each([
  ['Étagère', 'etagere'],
  ['Гвозди', 'гвозди'],
  ['Fußmatte', 'fussmatte'],
  ['Levi’s', "levi's"],
])('normalizeText converts "%s" to "%s"', (text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});

test('createNameKey collapses whitespace', () => {
  expect(createNameKey('  Dog \t Bed ')).toBe('dog bed');
});
