import { convertFile } from '../../../test/convertFile';

const SOFA = { name: 'Sofa', unitPriceMinor: 124_950, quantity: 2, orderDate: '2022-02-14' };

test.each([
  ['clean', 'Name,Price,Quantity,Date\nSofa,1249.50,2,2022-02-14'],
  [
    'titled',
    '\uFEFFOur things\r\n\r\nItem,Cost,Qty,Bought\r\n,,,\r\nSofa,"$1,249.50",2 pcs,"Feb 14, 2022"',
  ],
  ['totalled', 'Description\tTotal\tQty\tDate\nSofa\t2499\t2\t2/14/22'],
  ['German', 'Bezeichnung;Preis in EUR;Anzahl;Kaufdatum\nSofa;1.249,50;2;14.02.2022'],
  ['French', 'Désignation;Prix d’achat;Quantité;Date d’achat\nSofa;1 249,50 €;2;14 février 2022'],
  ['Spanish', 'Artículo;Precio;Cantidad;Fecha de compra\nSofa;1249,5;2;14 de febrero de 2022'],
  ['Italian', 'Oggetto;Prezzo;Quantità;Data di acquisto\nSofa;1249,50 euro;2;14/02/2022'],
  ['Dutch', 'Omschrijving;Prijs;Aantal;Aankoopdatum\nSofa;€ 1.249,50;2x;14-02-2022'],
])('reads a %s sheet', async (_kind, csv) => {
  expect((await convertFile(csv)).items).toMatchObject([SOFA]);
});

test.each([
  ['missing_name', ',5,1,2022-02-14,USD'],
  ['extra_cells', 'Desk,1,299,1,2022-02-14,USD'],
  ['extra_cells', '"Desk,5,1,2022-02-14,USD\nTV 55",300,1,2022-02-14,USD'],
  ['invalid_amount', 'Desk,ask Sam,1,2022-02-14,USD'],
  ['negative_amount', 'Desk,-5,1,2022-02-14,USD'],
  ['invalid_quantity', 'Desk,5,some,2022-02-14,USD'],
  ['invalid_date', 'Desk,5,1,2022-02-30,USD'],
  ['future_date', 'Desk,5,1,2031-01-01,USD'],
  ['invalid_currency', 'Desk,5,1,2022-02-14,bucks'],
])('reports %s with its line number and reads the next row', async (code, line) => {
  const table = await convertFile(
    `Name,Price,Qty,Date,Currency\n\n${line}\nLamp,5,1,2022-02-14,USD`,
  );

  expect(table).toMatchObject({
    skippedRows: [{ outcome: 'invalid', row: { lineNumber: 3, problem: { code } } }],
    items: [{ name: 'Lamp' }],
  });
});

test.each([
  ['Price (total)', 200],
  ['Paid (each)', 50],
])('reads the unit price from "%s"', async (header, amount) => {
  const { items } = await convertFile(`Name,Qty,${header}\nChair,4,${amount}`);

  expect(items[0].unitPriceMinor).toBe(5000);
});

test('reads a name that starts with "Total" as an item', async () => {
  expect((await convertFile('Name,Price\nTotal Gym,800')).items).toHaveLength(1);
});

test.each([
  'Total,5',
  'Kitchen total,5',
  'Total value,5',
  'TOTAL (1 item),5',
  'Name,Price',
  '---,---',
])('skips the row %s as not an item', async (line) => {
  const { skippedRows } = await convertFile(`Name,Price\nDesk,5\n${line}`);

  expect(skippedRows).toMatchObject([{ outcome: 'not_item' }]);
});

test.each([
  ['2019', '2019-07-01'],
  ['March 2020', '2020-03-15'],
  ['03/2020', '2020-03-15'],
  ['2020-03', '2020-03-15'],
  ['2027', '2027-01-01'],
])('estimates the date %s as %s', async (cell, orderDate) => {
  const { items } = await convertFile(`Name,Date\nDesk,${cell}`, { today: '2027-01-08' });

  expect(items).toMatchObject([{ orderDate, isPurchaseDateEstimated: true }]);
});

test('moves an optional cell that does not fit its field to the notes', async () => {
  const { items } = await convertFile('Name,Warranty\nKnife,lifetime');

  expect(items).toMatchObject([{ warrantyEndDate: null, notes: 'Warranty: lifetime' }]);
});

test('sends a sale without an amount to review', async () => {
  const { items } = await convertFile('Name,Status\nBike,sold');

  expect(items).toMatchObject([{ status: 'pending_review', notes: 'Status: sold' }]);
});

test("categorizes an unknown name by the file's category", async () => {
  expect((await convertFile('Name,Category\nZyxxor,Furniture')).items[0].category).toBe('home');
});

test('applies a corrected mapping', async () => {
  const { items } = await convertFile('Name,Price,Invoiced\nDesk,99,80', {
    mapping: { name: 0, unitPrice: 2 },
  });

  expect(items[0].unitPriceMinor).toBe(8000);
});

test('categorizes by the corrected name column', async () => {
  const { items } = await convertFile('Name,Notes\nLaptop,Sofa', { mapping: { name: 1 } });

  expect(items[0].category).toBe('home');
});

describe('Homebox', () => {
  test('reads a price of 0 as unknown', async () => {
    expect(
      (await convertFile('HB.name,HB.purchase_price\nDesk,0')).items[0].unitPriceMinor,
    ).toBeNull();
  });

  test('normalizes the location path', async () => {
    expect((await convertFile('HB.name,HB.location\nDesk,Home /Office')).items[0].room).toBe(
      'Home / Office',
    );
  });

  test('joins the description and the notes', async () => {
    const { items } = await convertFile('HB.name,HB.description,HB.notes\nDesk,Oak,Scratched');

    expect(items[0].notes).toBe('Oak\nScratched');
  });

  test('reads a sale', async () => {
    const { items } = await convertFile(
      'HB.name,HB.sold_to,HB.sold_price,HB.sold_date\nDesk,Ana,40,2024-05-01',
    );

    expect(items).toMatchObject([
      { status: 'sold', buyerNote: 'Ana', saleTotalMinor: 4000, saleDate: '2024-05-01' },
    ]);
  });

  test('ignores a sale date without a price or a buyer', async () => {
    const { items } = await convertFile('HB.name,HB.sold_price,HB.sold_time\nDesk,0,2024-05-01');

    expect(items[0]).not.toHaveProperty('status');
  });
});

describe('Sortly', () => {
  const SORTLY_CSV = `\uFEFFEntry Name,Entry Type,Quantity,Price,Value,Notes,Primary Folder
    Garage,Folder,,,,,
    Clamp,Item,12.0,4.5,54.0,"Red\nSteel",Garage`;

  test('reads the price each, not the total value', async () => {
    expect((await convertFile(SORTLY_CSV)).items).toMatchObject([
      { name: 'Clamp', quantity: 12, unitPriceMinor: 450, notes: 'Red\nSteel', room: 'Garage' },
    ]);
  });

  test('skips a folder', async () => {
    expect((await convertFile(SORTLY_CSV)).skippedRows).toMatchObject([
      { outcome: 'not_item', row: { name: 'Garage' } },
    ]);
  });
});
