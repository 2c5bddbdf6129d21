import { findTable } from './table';

const SYNONYMS = { name: ['product name', 'name'], price: ['unit price', 'price'] };

const buildRows = (...records) => records.map((cells, index) => ({ lineNumber: index + 1, cells }));

test('drops a title above the header', () => {
  const table = findTable(buildRows(['Price'], ['Name', 'Price'], ['Desk', '12']), SYNONYMS);

  expect(table.dataRows).toEqual([{ lineNumber: 3, cells: ['Desk', '12'] }]);
});

test('ignores case and punctuation in headers', () => {
  const table = findTable(buildRows(['UNIT_PRICE', 'ProductName']), SYNONYMS);

  expect(table.columnIndexes).toEqual({ price: 0, name: 1 });
});

test('prefers the earlier synonym', () => {
  expect(findTable(buildRows(['Price', 'Unit price']), SYNONYMS).columnIndexes).toEqual({
    price: 1,
  });
});

test('returns an empty table for no rows', () => {
  expect(findTable([], SYNONYMS)).toEqual({ headers: [], columnIndexes: {}, dataRows: [] });
});
