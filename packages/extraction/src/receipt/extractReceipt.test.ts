import { buildPage } from '../../test/fixtures';
import { buildReceiptPage, extractRows } from '../../test/receiptFixtures';
import { extractFromPdfPages } from './extractReceipt';

const OPTIONS = { homeCurrency: 'USD' };

test('reads nothing from a blank photo', () => {
  expect(extractRows()).toMatchObject({ isPurchase: false, items: [] });
});

test('reads no items from text with whole numbers and no total', () => {
  expect(extractRows('Contents', 'Desk lamps | 12', 'Bath towels | 30').items).toEqual([]);
});

test('reads a PDF invoice whose table continues on a second page', () => {
  const pages = [
    buildPage(
      ['Larch Goods Ltd'],
      ['Description', 'Qty', 'Unit price', 'Amount'],
      ['Desk Lamp', '2', '£20.00', '£40.00'],
    ),
    buildPage(['Bath Towel', '1', '£9.00', '£9.00'], ['Total', '£49.00']),
  ];

  expect(extractFromPdfPages(pages, OPTIONS)).toMatchObject({
    merchant: 'Larch Goods',
    currency: 'GBP',
    items: [
      { name: 'Desk Lamp', quantity: 2, unitPriceMinor: 2000 },
      { name: 'Bath Towel', quantity: 1, unitPriceMinor: 900 },
    ],
  });
});

test('reads a PDF copy of a till receipt', () => {
  const page = buildReceiptPage([
    'LARCH GOODS',
    '0412345 DESK LAMP | 40.00 T',
    '2 @ 20.00',
    'TOTAL | 40.00',
  ]);

  expect(extractFromPdfPages([{ ...page, width: 227 }], OPTIONS).items).toMatchObject([
    { name: 'Desk Lamp', quantity: 2, unitPriceMinor: 2000 },
  ]);
});
