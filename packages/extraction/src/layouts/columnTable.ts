import { groupBy } from '@inventory/core';

import { convertToMinor } from '../amounts/amounts';
import { groupConsecutive } from '../collections';
import { findColumnKind, type ColumnKind } from '../labels/columnLabel';
import { isTextLine, type Line } from '../normalize/line';
import { parseCount } from '../tokens/quantities';
import {
  filterTokens,
  type Price,
  type PriceBasis,
  type Token,
  type TokenOfKind,
} from '../tokens/token';
import { cleanName, completeName } from './fullName';
import { selectName } from './itemName';
import type { ItemRow } from './itemRow';

type Cell = Line[];
type Header = (ColumnKind | undefined)[];
type TableRow = { header: Header; cells: Cell[] };
type TableContext = {
  currency: string;
  tokensByCell: Map<number, TokenOfKind<'name'>[]>;
};

/** A name cell starts with the name, or with a brand and the name. Options follow. */
const NAME_TOKEN_COUNT = 2;

function parseHeader(cells: Cell[]): Header | null {
  if (cells.length < 2) {
    return null;
  }
  const header = cells.map((cell) => findColumnKind(cell.map(({ key }) => key).join(' ')));
  const hasItemField = header.includes('quantityLabel') || header.includes('attribute');
  return header.includes('nameLabel') && hasItemField ? header : null;
}

function listColumnLines({ header, cells }: TableRow, kind: ColumnKind): Line[] {
  return cells.filter((_, index) => header[index] === kind).flat();
}

function readRow(row: TableRow, { currency, tokensByCell }: TableContext): ItemRow | null {
  const getPrices = (kind: ColumnKind, basis: PriceBasis | null): Price[] =>
    listColumnLines(row, kind)
      .flatMap(({ amounts }) => amounts.filter(({ isNegative }) => !isNegative))
      .flatMap((amount) => convertToMinor(amount, currency) ?? [])
      .map((amountMinor) => ({ amountMinor, basis }));

  const nameCellIndexes = new Set(
    listColumnLines(row, 'nameLabel').map(({ cellIndex }) => cellIndex),
  );
  const nameTokens = [...nameCellIndexes].flatMap(
    (index) => tokensByCell.get(index)?.slice(0, NAME_TOKEN_COUNT) ?? [],
  );
  const candidates = nameTokens.filter(({ multiplied }, index) => index === 0 || !multiplied);
  const nameToken = selectName(candidates, candidates);
  const count = parseCount(listColumnLines(row, 'quantityLabel')[0]?.text ?? '');
  if (!nameToken || !count) {
    return null;
  }
  const prices = [
    ...getPrices('unitPriceLabel', 'unit'),
    ...getPrices('priceLabel', null),
    ...getPrices('lineTotalLabel', 'lineTotal'),
  ];
  return {
    name: cleanName(completeName(nameToken, candidates)),
    quantity: count.quantity,
    prices,
    discountMinor: 0,
  };
}

/** Lists the rows that have the same number of cells as the header row above them. */
export function listTableRows(lines: Line[]): TableRow[] {
  const tableRows: TableRow[] = [];
  let header: Header = [];
  for (const row of groupBy(lines.filter(isTextLine), (line) => line.rowIndex).values()) {
    const cells = groupConsecutive(row, (line) => line.cellIndex);
    header = parseHeader(cells) ?? header;
    if (cells.length === header.length) {
      tableRows.push({ header, cells });
    }
  }
  return tableRows;
}

/** Removes the numbers below a header such as "Size" or "Pos.", which are not quantities. */
export function removeAttributeNumbers(tableRows: TableRow[], tokens: Token[]): Token[] {
  const attributeLines = new Set(tableRows.flatMap((row) => listColumnLines(row, 'attribute')));
  return tokens.filter(({ kind, line }) => kind !== 'number' || !attributeLines.has(line));
}

/** Reads the rows of tables that have a name and a quantity column. */
export function readColumnTable(
  tableRows: TableRow[],
  tokens: Token[],
  currency: string,
): ItemRow[] {
  const tokensByCell = groupBy(filterTokens(tokens, 'name'), ({ line }) => line.cellIndex);
  return tableRows.flatMap((row) => readRow(row, { currency, tokensByCell }) ?? []);
}
