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

test.each(['1O.5O', '10. 50', 'S10.50', '$10 50', '10.501'])('reads "%s" as 10.50', (priceText) => {
  const [lamp] = extractReceiptItems(`DESK LAMP | ${priceText}`, 'MUG | 4.00');

  expect(lamp).toEqual(['Desk Lamp', 1, 1050]);
});
