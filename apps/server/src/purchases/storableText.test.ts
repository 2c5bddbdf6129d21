import { cleanLongText, cleanShortText, shortenText } from './storableText';

test.each([
  ['retains a text of exactly maxLength', 'Oak dining', 'Oak dining'],
  ['cuts at a word boundary', 'Walnut bookshelf', 'Walnut…'],
  ['drops punctuation before the ellipsis', 'Walnut, oiled', 'Walnut…'],
  ['cuts within a word that fills most of maxLength', 'A Kaffeemaschine', 'A Kaffeem…'],
  ['does not split a surrogate pair', '📷📷📷📷📷📷', '📷📷📷📷…'],
])('shortenText %s', (_behavior, text, expectedText) => {
  expect(shortenText(text, 10)).toBe(expectedText);
});

test('cleanShortText collapses whitespace into single spaces', () => {
  expect(cleanShortText(' Oak\r\n\u00a0table ')).toBe('Oak table');
});

test('cleanShortText returns null when no character remains', () => {
  expect(cleanShortText(' \0 ')).toBeNull();
});

test('cleanLongText retains line breaks', () => {
  expect(cleanLongText('Gift\nfrom Ana')).toBe('Gift\nfrom Ana');
});
