import { readPlainText } from '../normalize/plainTextLines';
import { tokenizeLines } from './tokenize';

function tokenizeText(text) {
  return tokenizeLines(readPlainText(text), 'USD');
}

test('splits a line into a name, a quantity and a price', () => {
  expect(tokenizeText('Desk lamp Qty: 2 $18.00')).toMatchObject([
    { kind: 'name', name: 'Desk lamp' },
    { kind: 'quantity', quantity: 2 },
    { kind: 'price', amountMinor: 1_800 },
  ]);
});

test.each(['Qty 3', 'Menge: 3', 'Qté : 3', '×3', '3x', '3 pcs', '3,00 Stk.'])(
  'reads "%s" as a quantity',
  (text) => {
    expect(tokenizeText(text)).toMatchObject([{ kind: 'quantity', quantity: 3 }]);
  },
);

test.each(['3 x Mug', 'Mug × 3', 'Mug (x3)', 'Mug X 3 = $9.00', 'Mug × 3 for $3.00 each'])(
  'finds the multiplier in "%s"',
  (text) => {
    expect(tokenizeText(text)[0].multiplied).toEqual({ quantity: 3, name: 'Mug' });
  },
);

test.each(['Rug 5 x 8', '2 x 4 Lumber'])(
  'finds no multiplier in the dimensions of "%s"',
  (text) => {
    expect(tokenizeText(text)).toMatchObject([{ name: text, multiplied: null }]);
  },
);

test.each(['$3.00 each', 'Unit price: $3.00', '2 @ $3.00'])(
  'reads "%s" as a unit price',
  (text) => {
    expect(tokenizeText(text).at(-1)).toMatchObject({ amountMinor: 300, basis: 'unit' });
  },
);

test('omits an instalment offer after the price', () => {
  expect(tokenizeText('$90.00 or $7.50 a month')).toMatchObject([{ amountMinor: 9_000 }]);
});

test('omits a former price', () => {
  expect(tokenizeText('Was $9.00 Now $7.00')).toMatchObject([{ amountMinor: 700 }]);
});

test('finds no price in a sentence', () => {
  expect(tokenizeText('Gifts over $50.00 come boxed')).toMatchObject([{ kind: 'name' }]);
});

test.each([
  'Colour: Red',
  'Sold by Larch Goods',
  'View order',
  'Placed on May 3, 2026',
  '12 Oak Street',
  'Salem, OR 97301',
])('gives "%s" no token', (text) => {
  expect(tokenizeText(text)).toEqual([]);
});

test('reads an unknown row between the subtotal and the total as a fee', () => {
  const tokens = tokenizeText('Subtotal $9.00\nZephyrix $2.00\nTotal $11.00');

  expect(tokens.at(-2)).toMatchObject({ summaryKind: 'fee', amountMinor: 200 });
});
