import { buildReceiptPage, extractPage, extractRows } from '../../../test/receiptFixtures';

const ITEM_ROWS = ['DESK LAMP | 24.99', 'TOTAL | 24.99'];

describe('total', () => {
  test.each([
    ['a subtotal', ['SUBTOTAL | 24.99', 'TOTAL TAX | 2.01', 'TOTAL | 27.00']],
    ['the cash tendered', ['TOTAL | 27.00', 'CASH | 50.00', 'CHANGE | 23.00']],
    [
      'the balance after a deposit',
      ['TOTAL | 27.00', 'DEPOSIT PAID | -5.00', 'BALANCE DUE | 22.00'],
    ],
    ['the tax on the same row', ['TAX  2.01  BAL | 27.00']],
    ['total savings', ['TOTAL | 27.00', 'TOTAL SAVINGS | 5.00']],
    ['the total before rounding', ['TOTAL | 27.02', 'ROUNDING | -0.02', 'TOTAL | 27.00']],
    ['the total of a tax table', ['TOTAL | 27.00', 'GST SUMMARY', 'TOTAL  24.99 | 2.01']],
  ])('is not confused with %s', (_, rows) => {
    expect(extractRows('DESK LAMP | 24.99', ...rows).totalMinor).toBe(2700);
  });

  test.each(['TCTAL', 'T O T A L', 'TOTAL AMOUNT'])('is found by the label "%s"', (label) => {
    expect(extractRows('DESK LAMP | 24.99', `${label} | 27.00`).totalMinor).toBe(2700);
  });

  test('is the rounded amount that was paid', () => {
    const result = extractRows(
      'DESK LAMP | 27.02',
      'TOTAL | 27.02',
      'ROUNDING | -0.02',
      'CASH | 27.00',
    );

    expect(result.totalMinor).toBe(2700);
  });

  test('is found on the row below its label', () => {
    expect(extractRows('DESK LAMP | 24.99', 'TOTAL', '| 27.00').totalMinor).toBe(2700);
  });

  test('is found by its value in an unknown language', () => {
    expect(extractRows('LAMPA | 24,00', 'KABEL | 3,00', 'UKUPNO | 27,00').totalMinor).toBe(2700);
  });

  test('is corrected when the tax and the payment agree on another amount', () => {
    const result = extractRows(
      'DESK LAMP | 24.99',
      'SUBTOTAL | 24.99',
      'TAX | 2.01',
      'TOTAL | 21.00',
      'VISA | 27.00',
    );

    expect(result.totalMinor).toBe(2700);
  });
});

describe('date', () => {
  test('skips a return deadline', () => {
    expect(extractRows(...ITEM_ROWS, 'Return by 06/13/2026', 'Date: 05/14/2026').orderDate).toBe(
      '2026-05-14',
    );
  });

  test.each([
    ['Salem, OR 97301', '2026-03-04'],
    ['Leeds LS1 4AP', '2026-04-03'],
  ])('orders day and month as a shop in %s does', (address, expectedDate) => {
    expect(extractRows(address, '03/04/26 10:15', ...ITEM_ROWS).orderDate).toBe(expectedDate);
  });
});

describe('currency', () => {
  test.each([
    ['LARCH SDN BHD', 'MYR'],
    ['Al Barsha, Dubai', 'AED'],
    ['RFC COP920428Q20', 'MXN'],
    ['ABN 11 222 333 444', 'AUD'],
    ['GSTIN 29ABCDE1234F1Z5', 'INR'],
    ['USt-IdNr DE123456789', 'EUR'],
  ])('follows the country of "%s"', (headerRow, expectedCurrency) => {
    expect(extractRows(headerRow, ...ITEM_ROWS).currency).toBe(expectedCurrency);
  });

  test('is the home currency when the receipt shows no country', () => {
    expect(extractPage(buildReceiptPage(ITEM_ROWS), 'NZD').currency).toBe('NZD');
  });

  test('has whole prices where it has no minor unit', () => {
    const result = extractRows('DESK LAMP | ¥2,480', 'MUG | ¥500', 'TOTAL | ¥2,980');

    expect(result).toMatchObject({
      currency: 'JPY',
      items: [{ unitPriceMinor: 2480 }, { unitPriceMinor: 500 }],
    });
  });
});

describe('merchant', () => {
  test.each(['LARCH GOODS LTD', 'Welcome to Larch Goods', 'LARCH GOODS #0412'])(
    'is read from "%s"',
    (headerRow) => {
      expect(extractRows('TAX INVOICE', headerRow, '12 Pine Street', ...ITEM_ROWS).merchant).toBe(
        'Larch Goods',
      );
    },
  );

  test("is read beside the document's title", () => {
    expect(extractRows('Larch Goods | INVOICE', ...ITEM_ROWS).merchant).toBe('Larch Goods');
  });

  test("is not the shop's owner", () => {
    const result = extractRows('Larch Goods', 'Inh. Karl Berger e.K.', 'Tel. 1234', ...ITEM_ROWS);

    expect(result.merchant).toBe('Larch Goods');
  });

  test('is read from the footer when the logo is illegible', () => {
    expect(extractRows('12 Pine Street', ...ITEM_ROWS, 'survey.homedepot.com').merchant).toBe(
      'The Home Depot',
    );
  });

  test('is not a chain whose name is only its first word', () => {
    expect(extractRows('APPLE VALLEY LIGHTING', ...ITEM_ROWS).merchant).toBe(
      'Apple Valley Lighting',
    );
  });
});

describe('transaction ID', () => {
  test("is the receipt's number, not the card terminal's reference", () => {
    const result = extractRows(...ITEM_ROWS, 'REF# 036221', 'Receipt No: 0412-77');

    expect(result.transactionId).toBe('0412-77');
  });

  test.each([
    ['CS 10012', ['Invoice No : CS 10012']],
    ['4417 2210 9983', ['TC# 4417 2210 9983']],
    ['10012', ['Invo1ce N0: 10012']],
    ['4412', ['Kasse   Bon', '3       4412']],
    ['CS-18822', ['CASH | No. : CS-18822']],
  ])('is %s in %j', (expectedId, rows) => {
    expect(extractRows(...ITEM_ROWS, ...rows).transactionId).toBe(expectedId);
  });
});
