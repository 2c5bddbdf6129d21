import { buildTable, extractEmail, extractItemTuples, joinLines } from '../../test/fixtures';

const EXPECTED_ITEMS = [
  ['Stoneware mug', 2, 900],
  ['Desk lamp', 1, 3_000],
];

function buildWrappedRow(...cells) {
  return cells.map((cell) => buildTable([cell]));
}

test.each([
  [
    'items side by side',
    [
      ['Stoneware mug', 'Desk lamp'],
      ['$9.00', '$30.00'],
      ['Qty: 2', 'Qty: 1'],
    ],
  ],
  [
    'items side by side in wrapper tables',
    [
      buildWrappedRow('Stoneware mug', 'Desk lamp'),
      buildWrappedRow('$9.00', '$30.00'),
      buildWrappedRow('Qty: 2', 'Qty: 1'),
    ],
  ],
  [
    'quantities without a header',
    [['Stoneware mug'], ['2'], ['$18.00'], ['Desk lamp'], ['1'], ['$30.00']],
  ],
  ['quantities in parentheses', [['Stoneware mug (2) - $18.00'], ['Desk lamp (1) - $30.00']]],
  ['a quantity between two prices', [['Stoneware mug $9.00 2 $18.00'], ['Desk lamp $30.00']]],
  [
    'an offer between the items',
    [['Stoneware mug', 'Qty: 2', '$18.00'], ['Add a gift box for $5.00'], ['Desk lamp', '$30.00']],
  ],
  [
    'a delivery date above the price',
    [['Stoneware mug × 2'], ['Delivery by May 14'], ['$18.00'], ['Desk lamp × 1'], ['$30.00']],
  ],
  [
    'a total below each unit price',
    [
      ['Stoneware mug<br>Qty: 2<br>Sale $12.00<br>Promo -$6.00', 'Total $18.00'],
      ['Desk lamp<br>Qty: 1<br>Sale $35.00', 'Total $30.00'],
    ],
  ],
  [
    'a subtotal beside each unit price',
    [
      ['Stoneware mug'],
      ['Unit price: $9.00', 'Subtotal: $18.00'],
      ['Qty: 2'],
      ['Desk lamp'],
      ['Unit price: $30.00', 'Subtotal: $30.00'],
      ['Qty: 1'],
    ],
  ],
  [
    'a coupon code between two prices',
    [
      ['Stoneware mug × 2', '$20.00<br>SPRING: -$2.00<br>$18.00'],
      ['Desk lamp', '$30.00'],
    ],
  ],
])('reads a list with %s', (_, rows) => {
  const html = buildTable(...rows, ['Subtotal', '$48.00'], ['Total', '$48.00']);

  expect(extractItemTuples({ html })).toEqual(EXPECTED_ITEMS);
});

test('reads each row of items in a grid', () => {
  const html = buildTable(
    ['Mug', 'Lamp'],
    ['$9.00', '$30.00'],
    ['Vase', 'Rug'],
    ['$11.00', '$50.00'],
    ['Total', '$100.00'],
  );

  expect(extractItemTuples({ html })).toEqual([
    ['Mug', 1, 900],
    ['Lamp', 1, 3_000],
    ['Vase', 1, 1_100],
    ['Rug', 1, 5_000],
  ]);
});

test('does not read a size column as the quantity', () => {
  const html = buildTable(
    ['Item', 'Size', 'Price'],
    ['Linen dress', '12', '$48.00'],
    ['Total', '$48.00'],
  );

  expect(extractItemTuples({ html })).toEqual([['Linen dress', 1, 4_800]]);
});

test('prefers the prices that add up to the discounted subtotal', () => {
  const text = joinLines(
    'Desk lamp $40.00 $30.00',
    'Subtotal $40.00',
    'Discount -$10.00',
    'Total $30.00',
  );

  expect(extractItemTuples({ text })).toEqual([['Desk lamp', 1, 3_000]]);
});

test('an item with a digital format below its name is not physical', () => {
  const html = buildTable(['Sea Stories<br>Ann Lee<br>eBook', '$9.00'], ['Total', '$9.00']);

  expect(extractEmail({ html })[0].items).toMatchObject([{ isPhysical: false }]);
});

test.each([
  ['a number that may be its quantity', ['Stoneware mug', '2', '$18.00']],
  ['only a variant as its name', ['Shade: linen lamp', '$18.00']],
])('an item with %s goes to review', (_, texts) => {
  const [{ items }] = extractEmail({ text: joinLines(...texts, 'Total $18.00') });

  expect(items).toMatchObject([{ reviewReason: 'low_confidence' }]);
});

test('an item goes to review when listed charges do not explain the total', () => {
  const text = joinLines('Desk lamp × 1 $30.00', 'Shipping $5.00', 'Total $39.00');

  expect(extractEmail({ text })[0].items).toMatchObject([{ reviewReason: 'total_mismatch' }]);
});

test('reads one item whose price is below a heading', () => {
  const text = joinLines('Desk lamp', 'Payment details', 'Item price: $30.00', 'Total: $30.00');

  expect(extractItemTuples({ text })).toEqual([['Desk lamp', 1, 3_000]]);
});

test('keeps the brand and model above a description', () => {
  const text = joinLines('Nike Vomero 18', 'Light road running shoes', '$90.00', 'Total: $90.00');

  expect(extractItemTuples({ text })).toEqual([
    ['Nike Vomero 18 Light road running shoes', 1, 9_000],
  ]);
});

test.each([
  ['Thank you', 'low_confidence'],
  ['Shipping: Free', undefined],
])(
  'a vague name in an order with the line "%s" has the review reason %s',
  (note, expectedReason) => {
    const text = joinLines('Extra bag $30.00', note, 'Total: $30.00');

    expect(extractEmail({ text })[0].items[0].reviewReason).toBe(expectedReason);
  },
);
