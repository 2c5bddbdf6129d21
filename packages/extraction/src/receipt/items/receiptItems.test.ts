import { extractReceiptItems, extractRows } from '../../../test/receiptFixtures';

const LAMP = ['Desk Lamp', 1, 2499];
const TOWEL = ['Bath Towel', 1, 900];

describe('names', () => {
  test('omits product codes and tax flags', () => {
    const items = extractReceiptItems(
      '0412345 DESK LAMP | $24.99R',
      'BATH TOWEL  002899501234 | 9.00 X',
    );

    expect(items).toEqual([LAMP, TOWEL]);
  });

  test('reads names above their amounts', () => {
    const items = extractReceiptItems(
      'DESK LAMP',
      '0412345 | 24.99',
      'BATH TOWEL',
      '0412346 | 9.00',
    );

    expect(items).toEqual([LAMP, TOWEL]);
  });

  test('reads names below their amounts', () => {
    const items = extractReceiptItems(
      '0412345 | 24.99',
      'DESK LAMP',
      '0412346 | 9.00',
      'BATH TOWEL',
    );

    expect(items).toEqual([LAMP, TOWEL]);
  });

  test('joins a name that continues below its amount', () => {
    const items = extractReceiptItems(
      'Cordless Drill | 89.00',
      'with Two Batteries',
      'TOTAL | 89.00',
    );

    expect(items).toEqual([['Cordless Drill with Two Batteries', 1, 8900]]);
  });

  test('joins a name that ends beside its amount', () => {
    const items = extractReceiptItems('1 Cordless Drill', 'with Two Batteries', 'and Case | 89.00');

    expect(items).toEqual([['Cordless Drill with Two Batteries and Case', 1, 8900]]);
  });

  test('joins a name to the colour beside the amount below it', () => {
    const items = extractReceiptItems(
      'Shirt',
      '0412345 Black | 9.00',
      'Jeans',
      '0412346 Blue | 24.99',
    );

    expect(items).toEqual([
      ['Shirt Black', 1, 900],
      ['Jeans Blue', 1, 2499],
    ]);
  });

  test('does not join a department heading to a name', () => {
    const items = extractReceiptItems('DESK LAMP | 24.99', 'HOME ESSENTIALS', 'BATH TOWEL | 9.00');

    expect(items).toEqual([LAMP, TOWEL]);
  });

  test.each(['Colgate Total', 'Bar Stool', 'Birthday Card'])('reads "%s" as an item', (name) => {
    const items = extractReceiptItems('DESK LAMP | 24.99', `${name} | 5.00`, 'TOTAL | 29.99');

    expect(items).toEqual([LAMP, [name, 1, 500]]);
  });
});

describe('quantities', () => {
  test.each([
    [['3 BATH TOWEL | 27.00']],
    [['3x BATH TOWEL | 27.00']],
    [['BATH TOWEL  3  9.00 | 27.00']],
    [['BATH TOWEL  9.00  3 | 27.00']],
    [['BATH TOWEL  9,00 x 3 | 27,00 A']],
    [['BATH TOWEL | 27.00', '3 @ $9.00 ea']],
    [['3 Stk x 9,00', 'BATH TOWEL | 27,00 1']],
    [['BATH TOWEL', '3,000 * 9,00 | 27,00']],
    [['BATH TOWEL', '3 BOX  9.00 | 27.00']],
    [['BATH TOWEL', '3 @ 1/9.00 | 27.00']],
    [['BATH TOWEL', '3 St  EAN 40063813 | 27,00']],
    [['BATH TOWEL', '0412346  3X9.00 | 27.00']],
  ])('reads 3 at 9.00 from %j', (rows) => {
    expect(extractReceiptItems(...rows)).toEqual([['Bath Towel', 3, 900]]);
  });

  test('counts a weight as one unit', () => {
    const items = extractReceiptItems('APPLES', '2.50 lb @ 2.00 /lb | 5.00');

    expect(items).toEqual([['Apples', 1, 500]]);
  });

  test('does not read row numbers as quantities', () => {
    const items = extractReceiptItems('1 MUG | 6.00', '2 VASE | 12.00', '3 BATH TOWEL | 9.00');

    expect(items).toEqual([['Mug', 1, 600], ['Vase', 1, 1200], TOWEL]);
  });

  test('merges repeated scans that OCR read differently', () => {
    const items = extractReceiptItems('BATH TOWEL | 9.00', 'BATH TOWE1 | 9.00');

    expect(items).toEqual([['Bath Towel', 2, 900]]);
  });
});

describe('rows that are not items', () => {
  test.each(['Coupon | -5.00', '0000361/0412345 | 5.00-A', 'Coupon | (5.00)', 'Discount | 5.00'])(
    'subtracts "%s" when the total requires it',
    (discountRow) => {
      const items = extractReceiptItems('DESK LAMP | 29.99', discountRow, 'TOTAL | 24.99');

      expect(items).toEqual([LAMP]);
    },
  );

  test('does not subtract a discount that the price includes', () => {
    const items = extractReceiptItems('DESK LAMP | 24.99', 'Discount | -5.00', 'TOTAL | 24.99');

    expect(items).toEqual([LAMP]);
  });

  test('subtracts a closing discount from the item that it names', () => {
    const items = extractReceiptItems(
      'DESK LAMP | 29.99',
      'BATH TOWEL | 9.00',
      'SAVING DESK LAMP | -5.00',
      'TOTAL | 33.99',
    );

    expect(items).toEqual([LAMP, TOWEL]);
  });

  test('ignores a tax table above the total', () => {
    const items = extractReceiptItems(
      'DESK LAMP | 24.99',
      'VAT RATE  NET | VAT',
      '20.00  24.99 | 5.00',
      'TOTAL | 29.99',
    );

    expect(items).toEqual([LAMP]);
  });

  test('ignores a former price', () => {
    expect(extractReceiptItems('DESK LAMP | 24.99', 'Regular Price | 29.99')).toEqual([LAMP]);
  });

  test('omits a voided item', () => {
    const items = extractReceiptItems(
      'BATH TOWEL | 9.00',
      'DESK LAMP | 24.99',
      'VOID',
      'BATH TOWEL | 9.00-',
    );

    expect(items).toEqual([LAMP]);
  });

  test('reads items that follow an intermediate subtotal', () => {
    const items = extractReceiptItems(
      'DESK LAMP | 24.99',
      'SUBTOTAL | 24.99',
      'BATH TOWEL | 9.00',
      'SUBTOTAL | 33.99',
      'TOTAL | 33.99',
    );

    expect(items).toEqual([LAMP, TOWEL]);
  });
});

describe('misread amounts', () => {
  const MISREAD_ROWS = ['DESK LAMP | 74.99', 'BATH TOWEL | 9.00', 'TOTAL | 33.99'];

  test('corrects a digit when the payment confirms the total', () => {
    expect(extractReceiptItems(...MISREAD_ROWS, 'VISA | 33.99')).toEqual([LAMP, TOWEL]);
  });

  test('reports a mismatch when the total could be the misread amount', () => {
    const [lamp] = extractRows(...MISREAD_ROWS).items;

    expect(lamp).toMatchObject({ unitPriceMinor: 7499, reviewReason: 'total_mismatch' });
  });
});
