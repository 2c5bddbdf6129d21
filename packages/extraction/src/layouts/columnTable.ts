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
import { appendDescription, cleanName, selectName } from './itemName';
import type { ItemRow } from './itemRow';

type Cell = Line[];
type Header = (ColumnKind | undefined)[];
type TableContext = {
  header: Header;
  currency: string;
  tokensByCell: Map<number, TokenOfKind<'name'>[]>;
};

/** A name cell starts with the name, or with a brand and the name. Options follow. */
const NAME_TOKEN_COUNT = 2;

function parseHeader(cells: Cell[]): Header | null {
  const header = cells.map((cell) => findColumnKind(cell.map(({ key }) => key).join(' ')));
  return header.includes('nameLabel') && header.includes('quantityLabel') ? header : null;
}

function readRow(cells: Cell[], { header, currency, tokensByCell }: TableContext): ItemRow | null {
  const getLines = (kind: ColumnKind): Line[] =>
    cells.filter((_, index) => header[index] === kind).flat();
  const getPrices = (kind: ColumnKind, basis: PriceBasis | null): Price[] =>
    getLines(kind)
      .flatMap(({ amounts }) => amounts.filter(({ isNegative }) => !isNegative))
      .flatMap((amount) => convertToMinor(amount, currency) ?? [])
      .map((amountMinor) => ({ amountMinor, basis }));

  const nameCellIndexes = new Set(getLines('nameLabel').map(({ cellIndex }) => cellIndex));
  const nameTokens = [...nameCellIndexes].flatMap(
    (index) => tokensByCell.get(index)?.slice(0, NAME_TOKEN_COUNT) ?? [],
  );
  const candidates = nameTokens.filter(({ multiplied }, index) => index === 0 || !multiplied);
  const nameToken = selectName(candidates, candidates);
  const count = parseCount(getLines('quantityLabel')[0]?.text ?? '');
  if (!nameToken || !count) {
    return null;
  }
  const prices = [
    ...getPrices('unitPriceLabel', 'unit'),
    ...getPrices('priceLabel', null),
    ...getPrices('lineTotalLabel', 'lineTotal'),
  ];
  return {
    name: cleanName(appendDescription(nameToken, candidates)),
    quantity: count.quantity,
    prices,
    discountMinor: 0,
  };
}

/** Reads the rows that have the same cells as a header row with a name and a quantity column. */
export function readColumnTable(lines: Line[], tokens: Token[], currency: string): ItemRow[] {
  const tokensByCell = groupBy(filterTokens(tokens, 'name'), ({ line }) => line.cellIndex);
  const itemRows: ItemRow[] = [];
  let header: Header = [];
  for (const row of groupBy(lines.filter(isTextLine), (line) => line.rowIndex).values()) {
    const cells = groupConsecutive(row, (line) => line.cellIndex);
    header = parseHeader(cells) ?? header;
    const itemRow =
      cells.length === header.length ? readRow(cells, { header, currency, tokensByCell }) : null;
    if (itemRow) {
      itemRows.push(itemRow);
    }
  }
  return itemRows;
}
