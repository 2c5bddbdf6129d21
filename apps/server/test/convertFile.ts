import { createImportOptions } from '@inventory/core';
import { convertImportContent, parseImportFile } from '../src/import/importParser';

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
