import { writeFile } from 'node:fs/promises';
import { PDFDocument } from '@cantoo/pdf-lib';
import { buildSnapshot } from '@inventory/core/test';
import { startTestServer } from '../../../test';
import { createOwner, createTextPdf } from '../../../test/exports';
import { createImage } from '../../../test/files';

let server;

beforeAll(async () => {
  server = await startTestServer({ now: '2027-01-08T12:00:00Z', environment: { ROLES: 'api' } });
});

afterAll(() => server.stop());

function countJpegImages(pdfBytes) {
  return pdfBytes.toString('latin1').split('/DCTDecode').length - 1;
}

describe('summary', () => {
  test('totals multiply by quantity', async () => {
    const owner = await createOwner(server, [
      { unitPriceMinor: 100, quantity: 2 },
      { unitPriceMinor: 500, quantity: 5 },
    ]);

    const [summary] = await owner.exportReportPages();

    expect(summary).toContain('Price paid $27.00');
  });

  test('the replacement total uses the price paid where no cost was entered', async () => {
    const owner = await createOwner(server, [
      { unitPriceMinor: 10_000, replacementCostMinor: 15_000 },
      { unitPriceMinor: 2_000 },
    ]);

    const [summary] = await owner.exportReportPages();

    expect(summary).toContain('Replacement cost $170.00');
  });

  test('a currency with no exchange rate has its own total', async () => {
    const owner = await createOwner(server, [
      { unitPriceMinor: 10_000 },
      { unitPriceMinor: 1_000, currency: 'CHW' },
      { unitPriceMinor: 2_000, currency: 'CHW' },
    ]);

    const [summary] = await owner.exportReportPages();

    expect(summary).toContain('Price paid $100.00 + CHW 30.00');
  });

  test('rooms that differ only in case are one group', async () => {
    const owner = await createOwner(server, [
      { name: 'Desk', room: 'Study' },
      { name: 'Lamp', room: 'study' },
    ]);

    const [summary] = await owner.exportReportPages();

    expect(summary).toContain('Study 2 0 $2,000.00');
  });

  test('has no resale estimate by default', async () => {
    const owner = await createOwner(server);

    const pages = await owner.exportReportPages();

    expect(pages.join()).not.toMatch(/resale/i);
  });

  test('the resale estimate comes from the snapshot that applied on the date of loss', async () => {
    const owner = await createOwner(server, [{ manualValueMinor: 30_000 }]);
    const assetId = owner.assets[0].id;
    const snapshots = [
      buildSnapshot({ assetId, date: '2026-06-01', manualValueMinor: 80_000 }),
      buildSnapshot({ assetId, date: '2026-12-01', manualValueMinor: 30_000 }),
    ];
    await server.writeRows(owner.userId, { upserts: { snapshots } });

    const [summary] = await owner.exportReportPages({ lossDate: '2026-07-01', hasEstimates: true });

    expect(summary).toContain('Resale estimate $800.00');
  });
});

describe('items', () => {
  test('an item has the details that identify it and its purchase', async () => {
    const owner = await createOwner(
      server,
      [{ brand: 'Acme', modelNumber: 'M-14', serialNumber: '12x34' }],
      { merchant: 'Northside', transactionId: 'W-1048' },
    );

    const [, items] = await owner.exportReportPages();

    expect(items).toContain(
      '1. Laptop Acme · Model M-14 · Serial no. 12x34 Northside · Jan 8, 2026 · Age 1 yr Electronics Transaction ID W-1048 $1,000.00',
    );
  });

  test('age is counted to the date of loss', async () => {
    const owner = await createOwner(server, [{ purchaseDate: '2024-01-08' }]);

    const [, items] = await owner.exportReportPages({ lossDate: '2026-07-07' });

    expect(items).toContain('Age 2 yr 5 mo');
  });

  test('a rough age is marked as approximate', async () => {
    const owner = await createOwner(server, [
      { purchaseDate: '2022-01-08', isPurchaseDateEstimated: true },
    ]);

    const [, items] = await owner.exportReportPages();

    expect(items).toContain('2022 (approximate) · Age about 5 yr');
  });

  test('a name can mix Latin, Greek, Cyrillic and Japanese', async () => {
    const owner = await createOwner(server, [{ name: 'Étagère Καφετιέρα Гвозди 一眼カメラ' }]);

    const [, items] = await owner.exportReportPages();

    expect(items).toContain('Étagère Καφετιέρα Гвозди 一眼カメラ');
  });

  test('a group that continues on another page repeats its heading', async () => {
    const owner = await createOwner(server, Array(12).fill({ room: 'Study' }));

    const pages = await owner.exportReportPages();

    expect(pages[2]).toContain('Study (continued)');
  });

  test('a photo is embedded', async () => {
    const owner = await createOwner(server);
    await owner.attachPhoto(await createImage().jpeg().toBuffer());

    expect(countJpegImages(await owner.exportFile({ format: 'pdf' }))).toBe(1);
  });

  test('a photo is resized to its printed resolution', async () => {
    const owner = await createOwner(server);
    await owner.attachPhoto(await createImage().jpeg().toBuffer());

    const pdfBytes = await owner.exportFile({ format: 'pdf' });

    expect(pdfBytes.toString('latin1').match(/\/Width \d+/g)).toEqual(['/Width 240']);
  });

  test('a damaged photo is labelled as unavailable', async () => {
    const owner = await createOwner(server);
    const fileKey = await owner.attachPhoto(await createImage().jpeg().toBuffer());
    await writeFile(server.dependencies.mediaStore.getFilePath(fileKey, 'thumbnail'), 'damaged');

    const [, items] = await owner.exportReportPages();

    expect(items).toContain('Photo unavailable');
  });
});

describe('receipts', () => {
  test('items and their receipt refer to each other by number', async () => {
    const owner = await createOwner(server, [{ name: 'Desk' }, { name: 'Lamp' }]);
    await owner.attachReceipt(await createImage().jpeg().toBuffer(), 'image/jpeg');

    const pages = await owner.exportReportPages();

    expect(pages.slice(1)).toEqual([
      expect.stringMatching(/1\. Desk .* Receipt 1 .* 2\. Lamp .* Receipt 1/),
      expect.stringMatching(/^Receipt 1 .* Proof for items 1, 2/),
    ]);
  });

  test('each page of a PDF receipt is a numbered page of the report', async () => {
    const owner = await createOwner(server);
    await owner.attachReceipt(await createTextPdf(['Invoice front', 'Invoice back']));

    const pages = await owner.exportReportPages();

    expect(pages.slice(2)).toEqual([
      expect.stringMatching(/Invoice front.*Page 3 of 4/),
      expect.stringMatching(/Invoice back.*Page 4 of 4/),
    ]);
  });

  test('a PDF receipt of 21 pages ends at its 20th page with a notice', async () => {
    const owner = await createOwner(server);
    await owner.attachReceipt(await createTextPdf(Array(21).fill('Invoice')));

    const pages = await owner.exportReportPages();

    expect(pages.at(-1)).toMatch(/20 of 21 .* Only its first 20 pages are shown/);
  });

  test('a PDF that only restricts editing is included', async () => {
    const owner = await createOwner(server);
    await owner.attachReceipt(await createTextPdf(['Invoice'], { ownerPassword: 'secret' }));

    const [, , receipt] = await owner.exportReportPages();

    expect(receipt).toContain('Invoice');
  });

  test.each([
    ['is damaged', () => '%PDF-1.7 truncated'],
    ['needs a password', () => createTextPdf(['Invoice'], { userPassword: 'secret' })],
  ])('a PDF that %s is replaced by a notice', async (_description, createBytes) => {
    const owner = await createOwner(server);
    await owner.attachReceipt(await createBytes());

    const [, , receipt] = await owner.exportReportPages();

    expect(receipt).toContain('This receipt could not be included');
  });

  test('a missing image is replaced by a notice', async () => {
    const owner = await createOwner(server);
    const fileKey = await owner.attachReceipt(await createImage().jpeg().toBuffer(), 'image/jpeg');
    await server.dependencies.mediaStore.deleteFile(fileKey);

    const [, , receipt] = await owner.exportReportPages();

    expect(receipt).toContain('This receipt could not be included');
  });
});

test.each([
  ['en-US', { width: 612, height: 792 }],
  ['fr-CA', { width: 612, height: 792 }],
  ['en-GB', { width: 595.28, height: 841.89 }],
  ['ja', { width: 595.28, height: 841.89 }],
])('the locale %s selects the page size %j', async (locale, expectedSize) => {
  const owner = await createOwner(server);

  const bytes = await owner.exportFile({ format: 'pdf', locale });

  const report = await PDFDocument.load(new Uint8Array(bytes));
  expect(report.getPage(0).getSize()).toEqual(expectedSize);
});
