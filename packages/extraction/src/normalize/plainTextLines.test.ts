import { readPlainText } from './plainTextLines';

test.each([
  ['splits aligned columns', 'Desk lamp    2\t$5.00', ['Desk lamp', '2', '$5.00']],
  ['splits a ruled table', '+----+\n| Desk lamp | $5.00 |', ['Desk lamp', '$5.00']],
  ['keeps a vertical bar in a name', 'Desk lamp | Brass', ['Desk lamp | Brass']],
  ['removes quote prefixes and bullets', '> > * Desk lamp', ['Desk lamp']],
  ['removes links', 'Desk lamp <https://shop.example/1.00>', ['Desk lamp']],
  [
    'rejoins a name that was wrapped before its quantity',
    'Adjustable brass desk lamp with a linen shade and a\ndimmer × 2',
    ['Adjustable brass desk lamp with a linen shade and a dimmer × 2'],
  ],
])('%s', (_, text, expectedTexts) => {
  expect(readPlainText(text).map((line) => line.text)).toEqual(expectedTexts);
});

test('separates an image from the text beside it', () => {
  expect(readPlainText('[image: Photo] Desk lamp')).toMatchObject([
    { text: 'Photo', style: 'image' },
    { text: 'Desk lamp', style: 'plain' },
  ]);
});
