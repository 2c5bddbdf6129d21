import { parsePriceFile } from './priceFile';

const HEADER = 'name,currency,median_price,date';

const parseLines = (...lines) => parsePriceFile(Buffer.from(lines.join('\r\n')));

test.each([
  ['a clean file', [HEADER, 'Laptop,EUR,1234.50,2027-01-18']],
  [
    'a German Excel file',
    ['\uFEFFName;Currency;Median Price;Date', 'Laptop;eur;1.234,50 €;18.01.2027'],
  ],
  [
    'a title and empty rows',
    ['Prices for January,,,', ',,,', HEADER, '', 'Laptop,EUR,"1,234.50",1/18/27'],
  ],
  [
    'other headers in another order',
    ['DATE\tNotes\tPRICE\tPRODUCT\tCURRENCY', '18 Jan 2027\t\t1234.5\tLaptop\tEUR'],
  ],
])('reads the same price from %s', (_description, lines) => {
  expect(parseLines(...lines)).toEqual({
    pricesByProductKey: new Map([
      ['laptop', [{ currency: 'EUR', medianPriceMinor: 123_450, checkedAt: '2027-01-18' }]],
    ]),
    skippedRows: [],
  });
});

test.each([
  [',USD,600,2027-01-08', 'Expected a product name'],
  ['Tent,dollars,600,2027-01-08', 'currency=DOLLARS'],
  ['Tent,USD,0,2027-01-08', 'greater than 0: price=0'],
  ['Tent,USD,ask,2027-01-08', 'price=ask'],
  ['Tent,USD,1.234,2027-01-08', 'decimals or thousands'],
  ['Tent,USD,600,2027-02-30', 'date=2027-02-30'],
  ['Tent,USD,600,01/02/2027', 'The day or the month can be first'],
  ['Tent,USD,600,50,2027-01-08', 'more cells than the header'],
])('skips the row "%s" and loads the next one', (row, expectedProblem) => {
  const { pricesByProductKey, skippedRows } = parseLines(HEADER, row, 'Laptop,USD,600,2027-01-08');

  expect(skippedRows).toEqual([
    { lineNumber: 2, problem: expect.stringContaining(expectedProblem) },
  ]);
  expect([...pricesByProductKey.keys()]).toEqual(['laptop']);
});

test('names the columns that the header lacks', () => {
  expect(parseLines('name,price', 'Laptop,600')).toEqual({ missingColumns: ['currency', 'date'] });
});
