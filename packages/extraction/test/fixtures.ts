import { createTextDocument, extractFromText, type TextDocument } from '../src';

/** Returns an HTML table with one row for each array of cells. */
export function buildTable(...rows: string[][]) {
  const rowsHtml = rows.map((cells) => `<tr><td>${cells.join('</td><td>')}</td></tr>`);
  return `<table>${rowsHtml.join('')}</table>`;
}

export function joinLines(...lines: string[]) {
  return lines.join('\n');
}

/** Returns a page whose cells are 200 points apart and whose rows are 20 points apart. */
export function buildPage(...rows: string[][]) {
  const lines = rows.flatMap((cells, rowIndex) =>
    cells.map((text, cellIndex) => ({
      text,
      x: cellIndex * 200,
      y: rowIndex * 20,
      width: 150,
      height: 10,
    })),
  );
  return { width: 1000, height: 800, lines };
}

export function extractEmail(overrides: Partial<TextDocument>) {
  const document = createTextDocument({
    subject: 'Order confirmation',
    sender: { name: 'Larch Goods', address: 'orders@larch.example' },
    sentDate: '2026-05-12',
    ...overrides,
  });
  return extractFromText(document, { homeCurrency: 'USD' });
}

/** Returns the items of every order as [name, quantity, unitPriceMinor]. */
export function extractItemTuples(overrides: Partial<TextDocument>) {
  return extractEmail(overrides)
    .flatMap(({ items }) => items)
    .map(({ name, quantity, unitPriceMinor }) => [name, quantity, unitPriceMinor]);
}
