import { buffer } from 'node:stream/consumers';
import { createImportOptions } from '@inventory/core';
import { stringify } from 'csv-stringify/sync';
import writeXlsxFile, { type SheetData } from 'write-excel-file/node';
import { ZipFile } from 'yazl';
import type { TestUser } from './testUser';

const AMAZON_ROW = {
  Website: 'Amazon.com',
  'Order ID': '112-5550000-1000001',
  'Order Date': '2026-03-02T15:00:00Z',
  Currency: 'USD',
  'Unit Price': '120',
  'Unit Price Tax': '0',
  'Shipping Charge': '0',
  'Total Discounts': '0',
  'Total Owed': '120',
  'Shipment Item Subtotal': '120',
  ASIN: 'B000000001',
  Quantity: '1',
  'Payment Instrument Type': 'Visa - 4242',
  'Order Status': 'Closed',
  'Shipping Address': '7 Harbor Lane',
  'Product Name': 'Wireless Headphones',
  'Item Serial Number': 'Not Available',
};

/** Returns a Retail.OrderHistory file with one row for each object of cell overrides. */
export function buildAmazonCsv(rowOverrides = [{}]) {
  const rows = rowOverrides.map((overrides) => ({ ...AMAZON_ROW, ...overrides }));
  return stringify(rows, { header: true, bom: true, quoted: true });
}

export function buildZip(contentByPath: Record<string, string>) {
  const zipFile = new ZipFile();
  for (const [path, content] of Object.entries(contentByPath)) {
    zipFile.addBuffer(Buffer.from(content), path);
  }
  zipFile.end();
  return buffer(zipFile.outputStream);
}

export function buildXlsx(rowsBySheetName: Record<string, SheetData>) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'dd/mm/yyyy',
  }));
  return writeXlsxFile(sheets).toBuffer();
}

/** Uploads a file, and returns the requests that the app then sends for its draft. */
export async function uploadImportFile(user: TestUser, content: string | Buffer) {
  const { body: draft } = await user.sendRequest(
    'POST',
    '/imports?fileName=things.csv',
    Buffer.from(content),
  );
  const sendOptions = (method: 'POST' | 'PUT', path: string, overrides: object) =>
    user.sendRequest(method, path, { ...createImportOptions(draft), ...overrides });
  return {
    draft,
    requestPreview: (overrides = {}) =>
      sendOptions('POST', `/imports/${draft.id}/preview`, overrides),
    requestCommit: (overrides = {}) => sendOptions('PUT', `/imports/${draft.id}`, overrides),
  };
}

/** Returns the FileImport. */
export async function importFile(user: TestUser, content: string, overrides = {}) {
  const upload = await uploadImportFile(user, content);
  return (await upload.requestCommit(overrides)).body;
}
