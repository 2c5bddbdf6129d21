import { groupConsecutive } from '../collections';
import type { Token } from '../tokens/token';

type Row = Token[][];

function hasRowOfKind(rows: Row[], kind: Token['kind']): boolean {
  return rows.some((row) => row.every((cell) => cell.some((token) => token.kind === kind)));
}

function isGrid(rows: Row[]): boolean {
  const hasColumns = rows.length > 1 && rows.every((row) => row.length > 1);
  return hasColumns && hasRowOfKind(rows, 'name') && hasRowOfKind(rows, 'price');
}

/** Splits a grid where a row of images, or else the first names after the prices, begins. */
function splitIntoBands(rows: Row[]): Row[][] {
  const firstKind = hasRowOfKind(rows, 'image') ? 'image' : 'name';
  const bands: Row[][] = [];
  let isPriced = true;
  for (const row of rows) {
    if (bands.length === 0 || (isPriced && hasRowOfKind([row], firstKind))) {
      bands.push([]);
      isPriced = false;
    }
    bands.at(-1)?.push(row);
    isPriced ||= hasRowOfKind([row], 'price');
  }
  return bands;
}

function listTokensByColumn(rows: Row[]): Token[] {
  return (rows[0] ?? []).flatMap((_, index) => rows.flatMap((row) => row[index] ?? []));
}

/**
 * Reorders items that stand side by side, as a row of names above a row of prices, into stacked
 * cards. Returns no tokens when the document has no such grid.
 */
export function transposeItemGrids(tokens: Token[]): Token[] {
  const rows = groupConsecutive(tokens, ({ line }) => line.rowIndex).map((rowTokens) =>
    groupConsecutive(rowTokens, ({ line }) => line.cellIndex),
  );
  const tables = groupConsecutive(rows, (row) => row.length);
  if (!tables.some(isGrid)) {
    return [];
  }
  return tables.flatMap((table) =>
    isGrid(table) ? splitIntoBands(table).flatMap(listTokensByColumn) : table.flat(2),
  );
}
