import { buildAsset, buildPurchase } from '@inventory/core/test';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { startTestServer } from '../../test';
import { importFile, uploadImportFile } from '../../test/importFiles';
import { createInventoryCsv } from '../export/inventoryCsv';

const order = buildPurchase({
  merchant: 'Müller & Söhne',
  transactionId: '000123456789012345678',
  totalMinor: 260_050,
});
const receipt = buildPurchase({
  merchant: null,
  transactionId: null,
  totalMinor: null,
  currency: 'JPY',
});

const ASSETS = [
  buildAsset({
    purchaseId: order.id,
    name: '=SUM(A1)',
    category: 'jewelry',
    quantity: 2,
    unitPriceMinor: 124_950,
    purchaseDate: '2022-02-14',
    isPurchaseDateEstimated: true,
    notes: '- boxed; "mint"\nsecond line',
    room: 'Attic/loft',
    brand: 'None',
    modelNumber: '10-12',
    serialNumber: '00123',
    condition: 'like_new',
    warrantyEndDate: '2030-01-02',
    replacementCostMinor: 150_000,
    manualValueMinor: 90_000,
    marketPriceMinor: 80_000,
    marketPriceDate: '2024-03-04',
    marketPriceSource: 'user',
  }),
  buildAsset({
    purchaseId: order.id,
    name: 'Red Wine',
    purchaseDate: '2022-02-14',
    status: 'sold',
    saleTotalMinor: 0,
    saleDate: '2023-05-06',
    buyerNote: '@ana',
  }),
  buildAsset({
    purchaseId: receipt.id,
    name: '炊飯器',
    currency: 'JPY',
    unitPriceMinor: 1073,
    purchaseDate: '2021-01-02',
    status: 'removed',
    removalReason: 'stolen',
    removalDate: '2023-07-08',
  }),
  buildAsset({
    purchaseId: receipt.id,
    name: 'Total',
    currency: 'JPY',
    unitPriceMinor: null,
    purchaseDate: '2021-01-02',
    status: 'pending_review',
    reviewReason: 'missing_price',
  }),
];

const ACCOUNT_SPECIFIC_FIELDS = { id: undefined, purchaseId: undefined, createdAt: undefined };

let server;
let owner;

beforeAll(async () => {
  server = await startTestServer();
  owner = await server.signInUser();
  await server.writeRows(owner.userId, {
    upserts: { purchases: [order, receipt], assets: ASSETS },
  });
});

afterAll(() => server.stop());

async function listEntries(user) {
  const { assets, purchases } = await user.pullRows();
  return assets
    .toSorted((first, second) => first.name.localeCompare(second.name))
    .map((asset) => ({ asset, purchase: purchases.find(({ id }) => id === asset.purchaseId) }));
}

async function listFields(user) {
  return (await listEntries(user)).map(({ asset, purchase }) => {
    const { merchant, transactionId, totalMinor } = purchase;
    return { ...asset, ...ACCOUNT_SPECIFIC_FIELDS, merchant, transactionId, totalMinor };
  });
}

const exportCsv = async () => createInventoryCsv(await listEntries(owner), '2027-01-08');

/** Excel evaluates string formulas, drops trailing zeros, and applies the locale's formats. */
function resaveAsExcel(csv, { delimiter, decimalMark, dateFormat }) {
  const rows = parse(csv, { bom: true }).map((cells) =>
    cells.map((cell) =>
      cell
        .replace(/^(\d{4})-0?(\d+)-0?(\d+)$/, dateFormat)
        .replace(/^\d+\.\d+$/, (decimal) => String(Number(decimal)).replace('.', decimalMark))
        .replace(/^="(.*)"$/, '$1'),
    ),
  );
  return stringify(rows, { bom: true, delimiter, record_delimiter: 'windows', quoted_match: '\n' });
}

test('importing an export into a new account reproduces every field', async () => {
  const newUser = await server.signInUser();

  await importFile(newUser, await exportCsv());

  expect(await listFields(newUser)).toEqual(await listFields(owner));
});

test('the items of one purchase stay in one purchase', async () => {
  const newUser = await server.signInUser();

  await importFile(newUser, await exportCsv());

  expect((await newUser.pullRows()).purchases).toHaveLength(2);
});

describe.each([
  ['American', { delimiter: ',', decimalMark: '.', dateFormat: '$2/$3/$1' }],
  ['German', { delimiter: ';', decimalMark: ',', dateFormat: '$3.$2.$1' }],
])('an export that %s Excel has saved again', (_locale, excelFormat) => {
  test('adds nothing to its own account', async () => {
    const upload = await uploadImportFile(owner, resaveAsExcel(await exportCsv(), excelFormat));

    const { groups } = (await upload.requestPreview()).body;

    expect(groups.already_imported.rowCount).toBe(ASSETS.length);
  });

  test('reproduces every field in a new account', async () => {
    const newUser = await server.signInUser();

    await importFile(newUser, resaveAsExcel(await exportCsv(), excelFormat));

    expect(await listFields(newUser)).toEqual(await listFields(owner));
  });
});
