import { buildTable } from '../../test/fixtures';
import { readHtml } from './htmlLines';
import { MAX_LINE_COUNT } from './line';

function readTexts(html) {
  return readHtml(html).lines.map(({ text }) => text);
}

test('keeps table cells apart', () => {
  expect(readTexts(buildTable(['Lamp', '2', '5.00']))).toEqual(['Lamp', '2', '5.00']);
});

test('gives cells the index of their innermost row', () => {
  const [before, nested, , after] = readHtml(buildTable(['a', buildTable(['b', 'c']), 'd'])).lines;

  expect(after.rowIndex).toBe(before.rowIndex);
  expect(nested.rowIndex).not.toBe(before.rowIndex);
});

test.each([
  ['an inline style', '<div style="display: none"><p>$9.00</p></div>'],
  ['a class rule', '<style>td.old, .old { display: none }</style><p class="old">$9.00</p>'],
  ['a del element', '<del>$9.00</del>'],
  ['a line-through style', '<span style="text-decoration: line-through">$9.00</span>'],
])('omits text that is removed by %s', (_, html) => {
  expect(readTexts(`${html}$5.00`)).toEqual(['$5.00']);
});

test('ignores rules inside a media query', () => {
  const html =
    '<style>@media (max-width: 600px) { .wide { display: none } }</style><p class="wide">Lamp</p>';

  expect(readTexts(html)).toEqual(['Lamp']);
});

test('puts a decimal point before superscript cents', () => {
  expect(readTexts('<sup>$</sup>18<sup>75</sup>')).toEqual(['$18.75']);
});

test('separates words in adjacent inline elements', () => {
  expect(readTexts('<span>Lamp</span><span>Qty: 2</span>')).toEqual(['Lamp Qty: 2']);
});

test('removes zero-width characters inside words', () => {
  expect(readTexts('To&#8203;tal&nbsp;due')).toEqual(['Total due']);
});

test('keeps the line breaks of preformatted text', () => {
  expect(readTexts('<pre>Lamp\nTotal</pre>')).toEqual(['Lamp', 'Total']);
});

test('returns an image as a line with its alt text', () => {
  expect(readHtml('<img alt="Desk lamp">').lines).toMatchObject([
    { text: 'Desk lamp', style: 'image' },
  ]);
});

test('stops after MAX_LINE_COUNT lines', () => {
  expect(readTexts('a<br>'.repeat(MAX_LINE_COUNT + 1))).toHaveLength(MAX_LINE_COUNT);
});

test('gives a table with one cell the index of the row around it', () => {
  const [before, nested] = readHtml(buildTable(['a', buildTable(['b'])])).lines;

  expect(nested.rowIndex).toBe(before.rowIndex);
});

test('reads inline blocks as separate cells', () => {
  const [first, second] = readHtml('<div style="display:inline-block">a</div>'.repeat(2)).lines;

  expect(second.cellIndex).not.toBe(first.cellIndex);
});
