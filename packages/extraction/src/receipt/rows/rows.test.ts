import {
  buildReceiptPage,
  extractPage,
  extractReceiptItems,
  rotatePage,
} from '../../../test/receiptFixtures';

const PAGE = buildReceiptPage([
  'LARCH GOODS',
  'DESK LAMP | 24.99',
  'BATH TOWEL | 9.00',
  'USB CABLE | 6.50',
  'TOTAL | 40.49',
]);
const EXPECTED_ITEMS = [
  { name: 'Desk Lamp', unitPriceMinor: 2499 },
  { name: 'Bath Towel', unitPriceMinor: 900 },
  { name: 'USB Cable', unitPriceMinor: 650 },
];

test.each([-90, -10, -3, 3, 10, 90])(
  'pairs names and prices at a rotation of %d degrees',
  (degrees) => {
    expect(extractPage(rotatePage(PAGE, degrees)).items).toMatchObject(EXPECTED_ITEMS);
  },
);

test('pairs names and prices that OCR returns column by column', () => {
  const lines = PAGE.lines.toSorted((first, second) => first.x - second.x);

  expect(extractPage({ ...PAGE, lines }).items).toMatchObject(EXPECTED_ITEMS);
});

test.each([
  '1O.5O',
  '10. 50',
  'S10.50',
  '$10 50',
  '10.501',
  '10. .50',
  '10.50 10.',
  '10. 10.50',
  '*10.50',
])('reads "%s" as 10.50', (priceText) => {
  const [lamp] = extractReceiptItems(`DESK LAMP | ${priceText}`, 'MUG | 4.00');

  expect(lamp).toEqual(['Desk Lamp', 1, 1050]);
});

test.each(['1,299.00', '1 299,00', '1, 299. 00', '1,299,00'])(
  'reads "%s" as 1299.00',
  (priceText) => {
    expect(extractReceiptItems(`SOFA | ${priceText}`)).toEqual([['Sofa', 1, 129_900]]);
  },
);

test('does not read a quantity as the thousands of the price in the next column', () => {
  expect(extractReceiptItems('MONITOR  2 | 478,00')).toEqual([['Monitor', 2, 23_900]]);
});

test('reads a price in pence', () => {
  expect(extractReceiptItems('MUG | 99p', 'TOTAL | £0.99')).toEqual([['Mug', 1, 99]]);
});

test('reads whole prices above a total with decimals', () => {
  expect(extractReceiptItems('MUG | 600', 'TOTAL | 600.00')).toEqual([['Mug', 1, 60_000]]);
});

test('pairs names and prices on a long receipt whose rows slant between upright margins', () => {
  const page = buildReceiptPage(
    Array(25).fill(['0412346 COTTON BATH TOWEL | 9.00', '2 @ 4.50']).flat(),
  );
  const lines = page.lines.map((line) => ({
    ...line,
    y: line.y + line.x * 0.04,
    height: line.height + line.width * 0.04,
  }));

  expect(extractPage({ ...page, lines }).items).toMatchObject([
    { quantity: 50, unitPriceMinor: 450 },
  ]);
});
