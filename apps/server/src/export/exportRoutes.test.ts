import { parse as parseCsv } from 'csv-parse/sync';
import { readSheet } from 'read-excel-file/node';
import { startTestServer } from '../../test';
import { createOwner, createTextPdf, readArchive } from '../../test/exports';
import { createImage } from '../../test/files';

const SOLD = { status: 'sold', saleDate: '2026-06-01', saleTotalMinor: 5_000 };

let server;

beforeAll(async () => {
  server = await startTestServer({
    now: '2027-01-08T12:00:00Z',
    environment: { ROLES: 'api', HOURLY_EXPORTS_PER_USER: '1' },
  });
});

afterAll(() => server.stop());

function listCsvNames(bytes) {
  return parseCsv(bytes, { bom: true, from: 2 }).map(([name]) => name);
}

async function exportWorksheet(owner, request = {}) {
  return readSheet(await owner.exportFile({ format: 'xlsx', ...request }));
}

describe('request', () => {
  test('needs a session', async () => {
    const { status } = await server.sendRequest('POST', '/exports', { format: 'csv' });

    expect(status).toBe(401);
  });

  test.each([
    ['format', { format: 'docx' }],
    ['locale', { format: 'pdf', locale: 'not a locale' }],
    ['lossDate', { format: 'pdf', lossDate: '2027-01-10' }],
    ['scope.room', { format: 'pdf', scope: { type: 'room' } }],
  ])('an invalid %s is named in the error', async (field, request) => {
    const user = await server.signInUser();

    const { body } = await user.sendRequest('POST', '/exports', request);

    expect(body.error).toMatchObject({ code: 'invalid_request', field });
  });

  test('is refused over the hourly limit', async () => {
    const owner = await createOwner(server);
    await owner.exportFile({ format: 'csv' });

    const { status } = await owner.sendRequest('POST', '/exports', { format: 'csv' });

    expect(status).toBe(429);
  });

  test("another user's asset IDs select nothing", async () => {
    const otherOwner = await createOwner(server, [{ name: 'Telescope' }]);
    const owner = await createOwner(server);
    const scope = { type: 'selection', assetIds: [otherOwner.assets[0].id] };

    const pages = await owner.exportReportPages({ scope });

    expect(pages).toEqual([expect.stringContaining('0 items')]);
  });
});

test('a CSV has the items of its scope', async () => {
  const owner = await createOwner(server, [
    { name: 'Desk', room: 'Study' },
    { name: 'Kettle', room: 'Kitchen' },
  ]);

  const csv = await owner.exportFile({ format: 'csv', scope: { type: 'room', room: 'Study' } });

  expect(listCsvNames(csv)).toEqual(['Desk']);
});

describe('worksheet', () => {
  test("starts with the adjusters' twelve columns", async () => {
    const owner = await createOwner(server, [
      {
        room: 'Study',
        brand: 'Acme',
        modelNumber: '0014',
        quantity: 2,
        condition: 'good',
        purchaseDate: '2024-01-08',
        replacementCostMinor: 120_050,
      },
    ]);

    const [headers, values] = await exportWorksheet(owner, { lossDate: '2026-04-08' });

    expect(headers.slice(0, 12).map((header, index) => [header, values[index]])).toEqual([
      ['Item #', 1],
      ['Room', 'Study'],
      ['Brand or Manufacturer', 'Acme'],
      ['Model#', '0014'],
      ['Item Description', 'Laptop'],
      ['Original Vendor', 'Northside Hardware'],
      ['Quantity Lost', 2],
      ['Item Age (Years)', 2],
      ['Item Age (Months)', 3],
      ['Condition', 'Good'],
      ['Cost to Replace Pre-Tax (each)', 1200.5],
      ['Total Cost', 2401],
    ]);
  });

  test('a name that looks like a formula stays text', async () => {
    const owner = await createOwner(server, [{ name: '=SUM(A1)' }]);

    const [, values] = await exportWorksheet(owner);

    expect(values[4]).toBe('=SUM(A1)');
  });

  test('a cost with no exchange rate is in the notes and not in the cost columns', async () => {
    const owner = await createOwner(server, [{ currency: 'CHW', replacementCostMinor: 18_900 }]);

    const [, values] = await exportWorksheet(owner);

    expect([values[10], values[11], values.at(-1)]).toEqual([
      null,
      null,
      'No exchange rate: 189.00 CHW each.',
    ]);
  });
});

describe('archive', () => {
  test('its CSV includes sold items', async () => {
    const owner = await createOwner(server, [{ name: 'Desk' }, { name: 'Lamp', ...SOLD }]);

    const archive = await readArchive(await owner.exportFile({ format: 'zip' }));

    expect(listCsvNames(archive['inventory.csv'])).toEqual(['Desk', 'Lamp']);
  });

  test('holds a receipt unchanged', async () => {
    const owner = await createOwner(server);
    const receipt = Buffer.from(await createTextPdf(['Invoice']));
    await owner.attachReceipt(receipt);

    const archive = await readArchive(await owner.exportFile({ format: 'zip' }));

    expect(archive[`receipts/Northside Hardware ${owner.purchase.id}/1.pdf`]).toEqual(receipt);
  });

  test('a path has only the letters and digits of a name', async () => {
    const owner = await createOwner(server, [{ name: '../Étagère: 1/2"' }]);
    await owner.attachPhoto(await createImage().jpeg().toBuffer());

    const archive = await readArchive(await owner.exportFile({ format: 'zip' }));

    expect(Object.keys(archive)).toContain(`photos/Étagère 1 2 ${owner.assets[0].id}/1.jpg`);
  });

  test('lists a file that is missing from the media store', async () => {
    const owner = await createOwner(server);
    const fileKey = await owner.attachPhoto(await createImage().jpeg().toBuffer());
    await server.dependencies.mediaStore.deleteFile(fileKey);

    const archive = await readArchive(await owner.exportFile({ format: 'zip' }));

    expect(String(archive['missing-files.txt'])).toBe(`photos/Laptop ${owner.assets[0].id}/1.jpg`);
  });
});
