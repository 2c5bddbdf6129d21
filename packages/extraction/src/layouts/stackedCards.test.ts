import { buildTable, extractItemTuples, joinLines } from '../../test/fixtures';

const EXPECTED_ITEMS = [
  ['Stoneware mug', 2, 900],
  ['Desk lamp', 1, 3_000],
];

test.each([
  [
    'a multiplier after the name',
    [
      ['Stoneware mug × 2<br>Blue / Large', '$18.00'],
      ['Desk lamp × 1', '$30.00'],
    ],
  ],
  [
    'a count before the name',
    [
      ['2 Stoneware mug', '$18.00'],
      ['1 Desk lamp', '$30.00'],
    ],
  ],
  [
    'a count in the first cell',
    [['Ready at noon'], ['2', 'Stoneware mug', '$18.00'], ['1', 'Desk lamp', '$30.00']],
  ],
  [
    'one field in each row',
    [['Stoneware mug'], ['Qty: 2'], ['$9.00'], ['Desk lamp'], ['Qty: 1'], ['$30.00']],
  ],
  [
    'a variant between the price and the quantity',
    [
      ['Stoneware mug', '$18.00'],
      ['Oat'],
      ['Qty: 2'],
      ['Desk lamp', '$30.00'],
      ['Brass'],
      ['Qty: 1'],
    ],
  ],
  [
    'the price above the name',
    [
      ['<img>', '$9.00<br>Stoneware mug<br>Qty: 2'],
      ['<img>', '$30.00<br>Desk lamp<br>Qty: 1'],
    ],
  ],
  [
    'a total in each card',
    [['Stoneware mug<br>Qty: 2<br>Total: $18.00'], ['Desk lamp<br>Qty: 1<br>Total: $30.00']],
  ],
  [
    'column headers in each card',
    [
      ['Stoneware mug'],
      ['Qty', 'Total'],
      ['2', '$18.00'],
      ['Desk lamp'],
      ['Qty', 'Total'],
      ['1', '$30.00'],
    ],
  ],
  [
    'a mobile copy of each card',
    [
      ['Stoneware mug × 2', '$18.00'],
      ['Stoneware mug × 2<br>$18.00'],
      ['Desk lamp × 1', '$30.00'],
      ['Desk lamp × 1<br>$30.00'],
    ],
  ],
])('reads cards with %s', (_, rows) => {
  const html = buildTable(...rows, ['Subtotal', '$48.00']);

  expect(extractItemTuples({ html })).toEqual(EXPECTED_ITEMS);
});

test.each([
  ['leading multipliers', ['2 x Stoneware mug = $18.00', '1 x Desk lamp = $30.00']],
  ['bullets', ['- Stoneware mug, 2 @ $9.00', '- Desk lamp (Qty: 1) - $30.00']],
  ['columns one space apart', ['Qty Item Total', '2 Stoneware mug 18.00', '1 Desk lamp 30.00']],
  [
    'labelled fields',
    [
      'Item: Stoneware mug',
      'Glaze: Oat',
      'Quantity: 2',
      'Price: $9.00',
      'Item: Desk lamp',
      'Quantity: 1',
      'Price: $30.00',
    ],
  ],
])('reads a text list with %s', (_, lines) => {
  const text = joinLines(...lines, 'Subtotal: $48.00');

  expect(extractItemTuples({ text })).toEqual(EXPECTED_ITEMS);
});

test('keeps identical rows when the subtotal counts both', () => {
  const html = buildTable(['Mug × 1', '$9.00'], ['Mug × 1', '$9.00'], ['Subtotal', '$18.00']);

  expect(extractItemTuples({ html })).toEqual([
    ['Mug', 1, 900],
    ['Mug', 1, 900],
  ]);
});

test('does not read an unlabelled size as the quantity', () => {
  const html = buildTable(['Running shoes<br>10', '$90.00'], ['Subtotal', '$90.00']);

  expect(extractItemTuples({ html })).toEqual([['Running shoes', 1, 9_000]]);
});

test('prefers a title to its author and format', () => {
  const text = joinLines('Saltmarsh', 'by Ann Lee', 'Paperback', '$9.00', 'Subtotal $9.00');

  expect(extractItemTuples({ text })).toEqual([['Saltmarsh', 1, 900]]);
});

test('keeps a pack size in the name', () => {
  const html = buildTable(['2x HDMI cable', 'Qty: 1', '$9.00'], ['Subtotal', '$9.00']);

  expect(extractItemTuples({ html })).toEqual([['2x HDMI cable', 1, 900]]);
});

test('completes a model name with the description below it', () => {
  const html = buildTable(['<b>NORDVIK</b><br>Bookcase, white', '$55.00'], ['Subtotal', '$55.00']);

  expect(extractItemTuples({ html })).toEqual([['NORDVIK Bookcase, white', 1, 5_500]]);
});

test.each(['Qty: 1', 'SKU: 7120'])('reads an item without a price from its field "%s"', (field) => {
  const text = joinLines('Desk lamp', field, 'Order total: $35.00');

  expect(extractItemTuples({ text })).toEqual([['Desk lamp', 1, null]]);
});

test('prefers a name to the note about what is included', () => {
  const text = joinLines('Desk lamp', 'Two spare bulbs included  $30.00', 'Total $30.00');

  expect(extractItemTuples({ text })).toEqual([['Desk lamp', 1, 3_000]]);
});

test('completes a part number with the description below it', () => {
  const text = joinLines('Item: AB 12 345', 'Desk lamp', '$30.00', 'Total $30.00');

  expect(extractItemTuples({ text })).toEqual([['AB 12 345 Desk lamp', 1, 3_000]]);
});
