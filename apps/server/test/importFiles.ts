import { buffer } from 'node:stream/consumers';
import { createImportOptions } from '@inventory/core';
import { stringify } from 'csv-stringify/sync';
import writeXlsxFile from 'write-excel-file/node';
import { ZipFile } from 'yazl';
import { convertImportContent, parseImportFile } from '../src/import/importParser';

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

export function buildZip(contentByPath) {
  const zipFile = new ZipFile();
  for (const [path, content] of Object.entries(contentByPath)) {
    zipFile.addBuffer(Buffer.from(content), path);
  }
  zipFile.end();
  return buffer(zipFile.outputStream);
}

export function buildXlsx(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'dd/mm/yyyy',
  }));
  return writeXlsxFile(sheets).toBuffer();
}

/** Converts a file without a server. Each of `items` has its order's fields and its details. */
export async function convertFile(content, overrides = {}) {
  const file = await parseImportFile(Buffer.from(content));
  const table = convertImportContent(file.content, {
    ...createImportOptions(file, overrides.tableIndex),
    homeCurrency: 'USD',
    timeZone: 'UTC',
    today: '2027-01-08',
    ...overrides,
  });
  const items = table.orders.flatMap(({ items: orderItems, ...order }) =>
    orderItems.map((item) => ({ ...order, ...item.details, ...item })),
  );
  return { ...table, items };
}

/** Uploads a file, and returns the requests that the app then sends for its draft. */
export async function uploadImportFile(user, content) {
  const { body: draft } = await user.sendRequest(
    'POST',
    '/imports?fileName=things.csv',
    Buffer.from(content),
  );
  const sendOptions = (method, path, overrides) =>
    user.sendRequest(method, path, { ...createImportOptions(draft), ...overrides });
  return {
    draft,
    requestPreview: (overrides = {}) =>
      sendOptions('POST', `/imports/${draft.id}/preview`, overrides),
    requestCommit: (overrides = {}) => sendOptions('PUT', `/imports/${draft.id}`, overrides),
  };
}

/** Returns the FileImport. */
export async function importFile(user, content, overrides = {}) {
  const upload = await uploadImportFile(user, content);
  return (await upload.requestCommit(overrides)).body;
}
