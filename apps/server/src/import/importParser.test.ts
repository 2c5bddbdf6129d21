import { gunzipSync } from 'node:zlib';
import { convertFile } from '../../test/convertFile';
import { buildAmazonCsv, buildXlsx, buildZip } from '../../test/importFiles';
import { parseImportFile } from './importParser';

const parseFile = (content) => parseImportFile(Buffer.from(content));
const listNames = ({ items }) => items.map(({ name }) => name);

/** Overwrites the uncompressed size in the first record of the central directory. */
function declareFirstEntrySize(zipBytes, sizeBytes) {
  zipBytes.writeUInt32LE(sizeBytes, zipBytes.indexOf('PK\x01\x02') + 24);
  return zipBytes;
}

describe('columns', () => {
  test.each([
    ['an Amazon file', buildAmazonCsv()],
    ['a plain sheet', 'Name,Price,Delivery address,Card number\nDesk,5,7 Harbor Lane,4242'],
    ['a German sheet', 'Name;Preis;Lieferadresse;Kreditkarte\nDesk;5;7 Harbor Lane;4242'],
    ['a sheet with unknown headers', 'Name,Price,Where,How\nDesk,5,7 Harbor Lane,Visa 4242'],
    ['a sheet without a header', 'Desk,5,Harborstraße 7,****4242'],
    ['a row with shifted cells', 'Address,Name,Price\nFlat 2, 7 Harbor Lane,Desk,5'],
  ])('retains no address or card from %s', async (_kind, csv) => {
    const { content } = await parseFile(csv);

    expect(gunzipSync(content).toString()).not.toMatch(/Harbor|4242/);
  });

  test('marks a mapping without a date column as incomplete', async () => {
    const { tables } = await parseFile(
      'Entry Name,Price,Transaction Date (CEST)\nClamp,4.5,28/08/2025 01:26PM',
    );

    expect(tables).toMatchObject([
      { guessedMapping: { name: 0, unitPrice: 1 }, isMappingComplete: false },
    ]);
  });

  test('marks a mapping as incomplete when "Amount" can be the quantity', async () => {
    const { tables } = await parseFile('Name,Amount,Price,Date\nChair,4,50,2022-02-14');

    expect(tables[0].isMappingComplete).toBe(false);
  });

  test('reads the first row of a file without a header as data', async () => {
    const table = await convertFile('Desk,120\nLamp,35', { mapping: { name: 0 } });

    expect(listNames(table)).toEqual(['Desk', 'Lamp']);
  });

  test('offers unrecognized headers with a sample cell', async () => {
    const { tables } = await parseFile('Nazwa,Cena\nBiurko,120');

    expect(tables[0].columns).toEqual([
      { header: 'Nazwa', sampleCell: 'Biurko' },
      { header: 'Cena', sampleCell: '120' },
    ]);
  });
});

describe('a ZIP file', () => {
  test("joins Amazon's order histories and ignores its other files", async () => {
    const zip = await buildZip({
      'Retail.OrderHistory.1/Retail.OrderHistory.1.csv': buildAmazonCsv([
        { 'Product Name': 'Desk' },
      ]),
      'Retail.OrderHistory.2/Retail.OrderHistory.2.csv': buildAmazonCsv([
        { 'Product Name': 'Lamp' },
      ]),
      'Retail.CartItems.1/Retail.CartItems.1.csv': buildAmazonCsv([{ 'Product Name': 'Tent' }]),
    });

    expect(listNames(await convertFile(zip))).toEqual(['Desk', 'Lamp']);
  });

  test('rejects an entry that expands beyond its declared size', async () => {
    const zip = declareFirstEntrySize(
      await buildZip({ 'Order History.csv': buildAmazonCsv() }),
      10,
    );

    await expect(parseFile(zip)).rejects.toThrow('too many bytes');
  });
});

describe('an XLSX file', () => {
  const ROOM_SHEETS = {
    'Read me': [['Updated every spring']],
    Kitchen: [
      ['Name', 'Price'],
      ['Kettle', 30],
    ],
    Office: [
      ['Name', 'Price'],
      ['Desk', 120],
    ],
  };

  test('reads a date cell as the same day west of UTC', async () => {
    const xlsx = await buildXlsx({
      Items: [
        ['Name', 'Date'],
        ['Desk', new Date('2022-02-14')],
      ],
    });

    const { items } = await convertFile(xlsx, { timeZone: 'America/Los_Angeles' });

    expect(items[0].orderDate).toBe('2022-02-14');
  });

  test('does not report a number cell as ambiguous', async () => {
    const xlsx = await buildXlsx({
      Items: [
        ['Name', 'Price (EUR)'],
        ['Screw', 1.234],
      ],
    });

    expect((await convertFile(xlsx)).ambiguities).toEqual({});
  });

  test('counts empty rows in line numbers', async () => {
    const xlsx = await buildXlsx({ Items: [[], ['Name', 'Price'], [], ['Desk', 'soon']] });

    expect((await convertFile(xlsx)).skippedRows[0].row.lineNumber).toBe(4);
  });

  test('joins sheets with the same headers by default', async () => {
    expect(listNames(await convertFile(await buildXlsx(ROOM_SHEETS)))).toEqual(['Kettle', 'Desk']);
  });

  test('joins sheets whose other columns differ', async () => {
    const xlsx = await buildXlsx({
      ...ROOM_SHEETS,
      Garage: [
        ['Qty', 'Price', 'Name'],
        [2, 15, 'Clamp'],
      ],
    });

    expect((await convertFile(xlsx)).items).toMatchObject([
      { name: 'Kettle', quantity: 1, unitPriceMinor: 3000 },
      { name: 'Desk', quantity: 1, unitPriceMinor: 12_000 },
      { name: 'Clamp', quantity: 2, unitPriceMinor: 1500 },
    ]);
  });

  test('reads only the selected sheet', async () => {
    const table = await convertFile(await buildXlsx(ROOM_SHEETS), { tableIndex: 2 });

    expect(listNames(table)).toEqual(['Desk']);
  });
});

describe('refusals', () => {
  test.each([
    ['an empty file', '', 'no_items_in_file'],
    ['a header without rows', 'Name,Price', 'no_items_in_file'],
    [
      'an empty Amazon report',
      'Order ID,Title,ASIN/ISBN\nNo data found for this time period',
      'no_items_in_file',
    ],
    [
      'a shipment report',
      'Order Date,Order ID,Carrier Name & Tracking Number\n01/10/20,112-1,UPS',
      'no_items_in_file',
    ],
    [
      'a refund report',
      'Order ID,Title,ASIN/ISBN,Refund Amount\n112-1,Coat,B01,$75',
      'only_refunds_in_file',
    ],
    ['Windows-1252 text', Buffer.from('Name\nCafé table', 'latin1'), 'unsupported_encoding'],
    ['UTF-16 text', Buffer.from('\uFEFFName\nDesk', 'utf16le'), 'unsupported_encoding'],
    ['only line breaks', '\n'.repeat(25_000_000), 'no_items_in_file'],
    ['60,000 empty rows before an item', `Name\n${'\n'.repeat(60_000)}Desk`, 'too_many_rows'],
    ['a binary file', [0xd0, 0xcf, 0x11, 0xe0, 0], 'unsupported_file_type'],
  ])('refuses %s', async (_kind, content, code) => {
    expect(await parseFile(content)).toMatchObject({ status: 'refused', code });
  });

  test('accepts 50,000 rows', async () => {
    const { tables } = await parseFile(`Name,Price\n${'Desk,5\n'.repeat(50_000)}`);

    expect(tables[0].rowCount).toBe(50_000);
  });

  test('accepts a million empty rows after the last item', async () => {
    const { tables } = await parseFile(`Name,Price\r\nDesk,5\r\n${',\r\n'.repeat(1_000_000)}`);

    expect(tables[0].rowCount).toBe(1);
  });

  test('refuses 50,001 rows', async () => {
    expect((await parseFile(`Name,Price\n${'Desk,5\n'.repeat(50_001)}`)).code).toBe(
      'too_many_rows',
    );
  });

  test('refuses a sheet whose last cell is too far from the first', async () => {
    const xlsx = await buildZip({
      'xl/workbook.xml': '<workbook/>',
      'xl/worksheets/sheet1.xml': '<c r="XFD50000"><v>1</v></c>',
    });

    expect((await parseFile(xlsx)).code).toBe('archive_too_large');
  });

  test.each([
    ['ZIP', () => buildZip({ 'Order History.csv': buildAmazonCsv() })],
    ['XLSX', () => buildXlsx({ Items: [['Name'], ['Desk']] })],
  ])('refuses a %s entry of more than 200 MB', async (_kind, buildArchive) => {
    const archive = declareFirstEntrySize(await buildArchive(), 201 * 1024 * 1024);

    expect((await parseFile(archive)).code).toBe('archive_too_large');
  });
});
