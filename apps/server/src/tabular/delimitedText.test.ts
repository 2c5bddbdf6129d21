import { readDelimitedRows } from './delimitedText';

const readRows = (text) => readDelimitedRows(Buffer.from(text));
const readCells = (text) => readRows(text).map(({ cells }) => cells);

test.each([
  ['commas', 'name,price\n"Desk, oak","12,50"\n'],
  ['semicolons', 'name;price\nDesk, oak;12,50\n'],
  ['tabs', 'name\tprice\nDesk, oak\t12,50\n'],
  ['a byte order mark and CRLF', '\uFEFF"name";price\r\nDesk, oak;12,50'],
  ['spaces after delimiters', 'name, price\n"Desk, oak", "12,50"\n'],
  ['empty rows', '\nname;price\n;\nDesk, oak;12,50\n\n;\n'],
])('reads a file with %s', (_description, text) => {
  expect(readCells(text)).toEqual([
    ['name', 'price'],
    ['Desk, oak', '12,50'],
  ]);
});

test('retains an empty cell between two tabs', () => {
  expect(readCells('name\troom\tprice\nDesk\t\t12')[1]).toEqual(['Desk', '', '12']);
});

test('counts empty lines and line breaks inside cells in lineNumber', () => {
  const rows = readRows('name,notes\r\n\r\nDesk,"oak\r\nlegs"\r\nLamp,brass\r\n');

  expect(rows.map(({ lineNumber }) => lineNumber)).toEqual([1, 3, 5]);
});

test('reads an inch mark as text', () => {
  expect(readCells('name,price\n55" TV,300')[1]).toEqual(['55" TV', '300']);
});

test('reads the rows after a quote that is never closed', () => {
  expect(readRows('name,price\n"Desk,12\nLamp,5\n').slice(1)).toEqual([
    { lineNumber: 2, cells: ['"Desk', '12'] },
    { lineNumber: 3, cells: ['Lamp', '5'] },
  ]);
});
