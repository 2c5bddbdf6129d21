import { convertFile } from '../../../test/convertFile';
import { buildAmazonCsv } from '../../../test/importFiles';

async function convertRow(cells, options) {
  return (await convertFile(buildAmazonCsv([cells]), options)).items[0];
}

test('reads a row of Retail.OrderHistory', async () => {
  expect(await convertRow({})).toMatchObject({
    name: 'Wireless Headphones',
    category: 'electronics',
    merchant: 'Amazon',
    transactionId: '112-5550000-1000001',
    orderDate: '2026-03-02',
    unitPriceMinor: 12_000,
    currency: 'USD',
  });
});

test('reads the quantity and total of the 2026 format', async () => {
  const { items } =
    await convertFile(`ASIN,Currency,Order Date,Order ID,Original Quantity,Product Name,Total Amount,Unit Price
    B01,USD,2026-03-02T15:00:00Z,112-1,2,Desk Lamp,43.20,20`);

  expect(items).toMatchObject([{ quantity: 2, unitPriceMinor: 2000, totalMinor: 4320 }]);
});

test('reads the dates of the order report with the month first', async () => {
  const { items } =
    await convertFile(`Order Date,Order ID,Title,ASIN/ISBN,Purchase Price Per Unit,Quantity,Currency
    01/03/20,112-1,Desk Lamp,B01,$21.75,1,USD`);

  expect(items).toMatchObject([{ orderDate: '2020-01-03', unitPriceMinor: 2175 }]);
});

test("converts the order instant to the user's time zone", async () => {
  const item = await convertRow(
    { 'Order Date': '2022-02-15T03:00:00Z' },
    { timeZone: 'America/Los_Angeles' },
  );

  expect(item.orderDate).toBe('2022-02-14');
});

test('takes the first of two joined dates', async () => {
  const item = await convertRow({ 'Order Date': '2022-02-14T10:00:00Z and 2022-02-20T10:00:00Z' });

  expect(item.orderDate).toBe('2022-02-14');
});

test.each([
  ['Amazon.de', 11_900],
  ['Amazon.co.uk', 11_900],
  ['Amazon.com.au', 11_900],
  ['Amazon.com', 10_000],
  ['Amazon.ca', 10_000],
])('prices 100 plus 19 of tax on %s at %d', async (website, expectedPriceMinor) => {
  const item = await convertRow({ Website: website, 'Unit Price': '100', 'Unit Price Tax': '19' });

  expect(item.unitPriceMinor).toBe(expectedPriceMinor);
});

test("divides the line's discount by the quantity", async () => {
  const item = await convertRow({ 'Unit Price': '20', Quantity: '2', 'Total Discounts': "'-5.5'" });

  expect(item.unitPriceMinor).toBe(1725); // 20 - 5.5 / 2
});

test('reads a yen price with a thousands separator', async () => {
  const item = await convertRow({ Currency: 'JPY', 'Unit Price': '1,073' });

  expect(item.unitPriceMinor).toBe(1073);
});

test('reads "Not Available" as no price', async () => {
  expect((await convertRow({ 'Unit Price': 'Not Available' })).unitPriceMinor).toBeNull();
});

test('does not read the authenticity code as a serial number', async () => {
  expect((await convertRow({ 'Item Serial Number': 'AZ:4F7Q' })).serialNumber).toBeNull();
});

test.each([{ 'Order Status': 'Cancelled' }, { Quantity: '0' }])(
  'skips a row with %j as cancelled',
  async (cells) => {
    const { skippedRows } = await convertFile(buildAmazonCsv([cells]));

    expect(skippedRows).toMatchObject([{ outcome: 'cancelled' }]);
  },
);

test("sums an order's total from Total Owed, not from the repeated shipment subtotal", async () => {
  const { orders } = await convertFile(
    buildAmazonCsv([
      { ASIN: 'B01', 'Total Owed': '10', 'Shipment Item Subtotal': '30' },
      { ASIN: 'B02', 'Total Owed': '20', 'Shipment Item Subtotal': '30' },
    ]),
  );

  expect(orders).toMatchObject([{ totalMinor: 3000 }]);
});

test('marks an order with a digital order ID as not physical', async () => {
  expect((await convertRow({ 'Order ID': 'D01-5550000-1000001' })).isPhysical).toBe(false);
});

test('gives an item the same key after its title changes', async () => {
  const renamedItem = await convertRow({ 'Product Name': 'Headphones, 2nd edition' });

  expect(renamedItem.itemKey).toBe((await convertRow({})).itemKey);
});
