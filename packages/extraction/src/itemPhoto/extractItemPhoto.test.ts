import type { ImageLabel, OcrLine } from '@inventory/core';

import { buildReceiptPage } from '../../test/receiptFixtures';
import { extractFromItemPhoto } from './extractItemPhoto';

type Photo = { rows?: string[]; boxes?: OcrLine[]; labels?: ImageLabel[]; homeCurrency?: string };

const TEXTURE_ROWS = ['wa 3  oh  Me op 2', 'rr ral he iF', 'a  fa yy  8 1 Tn'];

function extractItem({ rows = [], boxes = [], labels = [], homeCurrency = 'USD' }: Photo) {
  const page = buildReceiptPage(rows);
  page.lines.push(...boxes);
  return extractFromItemPhoto({ mode: 'item', page, labels }, { homeCurrency }).items[0];
}

describe('identity', () => {
  test('combines the printed brand, model and price with the image label', () => {
    const item = extractItem({
      rows: ['SONY', 'WH-1000XM5', '$349.99'],
      labels: [{ text: 'headphones', confidence: 0.9 }],
    });

    expect(item).toMatchObject({
      name: 'Sony WH-1000XM5 Headphones',
      brand: 'Sony',
      modelNumber: 'WH-1000XM5',
      category: 'electronics',
      unitPriceMinor: 34_999,
    });
  });

  test('reads the model and serial numbers of a rating plate', () => {
    const item = extractItem({ rows: ['AC120V 60Hz', 'Model No.:  KX-200', 'S/N', '4A7712093'] });

    expect(item).toMatchObject({ modelNumber: 'KX-200', serialNumber: '4A7712093' });
  });

  test.each([
    [['MODEL NO.     SERIAL NO.', 'KX-200        4A7712093']],
    [['Model/Modelo: KX-200', 'Serial No./No. de série: 4A7712093']],
    [['Type: B12', 'E-Nr. KX-200', 'Serien-Nr. 4A7712093']],
  ])('reads both numbers from the plate %j', (rows) => {
    expect(extractItem({ rows })).toMatchObject({
      modelNumber: 'KX-200',
      serialNumber: '4A7712093',
    });
  });

  test('does not read a voltage below an empty label as the model number', () => {
    expect(extractItem({ rows: ['DESK LAMP', 'Model', '220-240V'] })?.modelNumber).toBeUndefined();
  });

  test('names a textured object by its image label', () => {
    const labels = [{ text: 'sneaker', confidence: 0.9 }];

    expect(extractItem({ rows: [...TEXTURE_ROWS, 'GE', 'LAMP'], labels })?.name).toBe('Sneakers');
  });

  test('prefers a printed product name to an image label', () => {
    const item = extractItem({
      rows: ['CORDLESS DRILL'],
      labels: [{ text: 'desk', confidence: 0.9 }],
    });

    expect(item?.name).toBe('Cordless Drill');
  });

  test('prefers the label of an object to the label of its class', () => {
    const labels = [
      { text: 'footwear', confidence: 0.9 },
      { text: 'sneaker', confidence: 0.7 },
    ];

    expect(extractItem({ labels })).toMatchObject({ name: 'Sneakers', category: 'clothing' });
  });

  test.each(['ISBN 1-234-56789-X', '9 781234 567897'])('recognizes a book by "%s"', (row) => {
    expect(extractItem({ rows: [row] })?.category).toBe('books');
  });

  test('returns no item for scene labels and unlikely labels', () => {
    const labels = [
      { text: 'sky', confidence: 0.9 },
      { text: 'kite', confidence: 0.1 },
    ];

    expect(extractItem({ labels })).toBeUndefined();
  });
});

describe('price', () => {
  test.each([
    [['WAS  $39.99', 'NOW  $24.99']],
    [['Was $39.99 Now $24.99']],
    [['Save $15.00', '$24.99']],
    [['$8.33/lb', '$24.99']],
    [['$24⁹⁹']],
    [['Price: 24.99']],
  ])('reads 24.99 from %j', (rows) => {
    expect(extractItem({ rows })?.unitPriceMinor).toBe(2499);
  });

  test('reads a whole price on a tag with a barcode', () => {
    expect(extractItem({ rows: ['$349', '012345678905'] })?.unitPriceMinor).toBe(34_900);
  });

  test('joins superscript cents that OCR returns as a separate box', () => {
    const boxes = [
      { text: '$24', x: 0, y: 0, width: 150, height: 80 },
      { text: '99', x: 155, y: 2, width: 50, height: 40 },
    ];

    expect(extractItem({ boxes })?.unitPriceMinor).toBe(2499);
  });

  test('reads the large digits of a shelf tag as a price with cents', () => {
    const boxes = [{ text: '2870', x: 300, y: 20, width: 160, height: 70 }];

    expect(extractItem({ rows: ['DESK LAMP', 'Pr/kg 63,78'], boxes })?.unitPriceMinor).toBe(2870);
  });

  test('reads no price from digits in a texture', () => {
    expect(extractItem({ rows: [...TEXTURE_ROWS, '£8 25', '£82', '3166113'] })).toBeUndefined();
  });

  describe.each([
    '$18.00 US  $24.00 CAN',
    '$18.00 US $24.00 CAN',
    'U.S. $18.00 / Canada $24.00',
    'CAN $24.00 USA $18.00',
  ])('of a book marked "%s"', (priceRow) => {
    test.each([
      ['USD', 1800],
      ['CAD', 2400],
    ])('follows the home currency %s', (homeCurrency, expectedPriceMinor) => {
      const item = extractItem({ rows: ['ISBN 1-234-56789-X', priceRow], homeCurrency });

      expect(item?.unitPriceMinor).toBe(expectedPriceMinor);
    });
  });

  test("does not give a book's Canadian price to a user in another country", () => {
    expect(extractItem({ rows: ['ISBN 1-234-56789-X', '$24.00  CAL'] })?.unitPriceMinor).toBeNull();
  });

  test.each(['12.30', 'Output 5.00 V', '$2499', '$10 off', '£82', '41 27', 'US 10.5 UK 9 EUR 44'])(
    'reads no price from "%s"',
    (row) => {
      expect(extractItem({ rows: ['DESK LAMP', row] })?.unitPriceMinor).toBeNull();
    },
  );
});
