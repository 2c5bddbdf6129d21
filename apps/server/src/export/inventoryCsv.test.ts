import { buildAsset, buildPurchase } from '@inventory/core/test';
import { parse } from 'csv-parse/sync';
import { createInventoryCsv } from './inventoryCsv';

function exportRecord(assetOverrides) {
  const entry = { asset: buildAsset(assetOverrides), purchase: buildPurchase() };
  return parse(createInventoryCsv([entry], '2027-01-08'), { bom: true, columns: true })[0];
}

const LAPTOP = { category: 'electronics', unitPriceMinor: 100_000, purchaseDate: '2026-01-08' };

test('starts with a byte order mark and the header', () => {
  expect(createInventoryCsv([], '2027-01-08')).toMatch(/^\uFEFFName,Category,Status,/);
});

test('writes every row of a large inventory in order', () => {
  const names = Array.from({ length: 250 }, (_, index) => `Item ${index}`);
  const entries = names.map((name) => ({ asset: buildAsset({ name }), purchase: buildPurchase() }));

  const records = parse(createInventoryCsv(entries, '2027-01-08'), { bom: true, columns: true });

  expect(records.map((record) => record.Name)).toEqual(names);
});

test('writes the estimated value with full precision', () => {
  expect(exportRecord(LAPTOP)['Estimated value each']).toBe('750.15');
});

test('values a sold asset on its sale date', () => {
  const record = exportRecord({
    ...LAPTOP,
    status: 'sold',
    saleTotalMinor: 1,
    saleDate: '2026-06-01',
  });

  expect(record['Valued on']).toBe('2026-06-01');
});

test('leaves the value of an unpriced asset empty', () => {
  const record = exportRecord({ status: 'pending_review', unitPriceMinor: null });

  expect(record).toMatchObject({ 'Total paid': '', 'Estimated value each': '' });
});

test('writes a name that is a formula as text', () => {
  expect(exportRecord({ name: '=SUM(A1)' }).Name).toBe("'=SUM(A1)");
});

test('protects the leading zeros of a serial number', () => {
  expect(exportRecord({ serialNumber: '00123' })['Serial number']).toBe('="00123"');
});
