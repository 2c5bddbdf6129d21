import { isProductName } from '@inventory/core';

import { groupConsecutive } from '../collections';
import { findColumnKind } from '../labels/columnLabel';
import { compileLabels } from '../labels/labels';
import type { Line } from '../normalize/line';
import { filterTokens, type Token } from '../tokens/token';
import { normalizeCardTokens } from './cardTokens';
import { listTableRows, readColumnTable, removeAttributeNumbers } from './columnTable';
import { transposeItemGrids } from './itemGrid';
import type { ItemRow } from './itemRow';
import {
  hasPrice,
  hasPriceAndQuantity,
  hasProductCode,
  hasQuantity,
  readStackedCards,
} from './stackedCards';

const QUANTITY_LABELS = compileLabels('quantityLabel');
const PRICE_LABELS = compileLabels('priceLabel', 'unitPriceLabel', 'lineTotalLabel');

/** Drops the second of two equal rows, which may be the mobile copy of the first. */
function removeRepeatedRows(rows: ItemRow[]): ItemRow[] {
  return groupConsecutive(rows, ({ name }) => name).flatMap((equalRows) =>
    equalRows.filter((_, index) => index % 2 === 0),
  );
}

function listShorterVariants(rows: ItemRow[]): ItemRow[][] {
  const variants = [rows.filter(({ quantity }) => quantity !== null), removeRepeatedRows(rows)];
  return variants.filter((variant) => variant.length < rows.length);
}

/** Matches the cell "Qty", and a whole header row in plain text, such as "Part Qty Total". */
function isQuantityHeader({ key }: Line): boolean {
  return (
    QUANTITY_LABELS.matchesPart(key) &&
    (findColumnKind(key) !== undefined || (PRICE_LABELS.matchesEnd(key) && !/\d/.test(key)))
  );
}

/** Sizes are rarely 1, so a 1 before a price shows a quantity column that has no known header. */
function isQuantityOfOne(token: Token, index: number, tokens: Token[]): boolean {
  const isOne =
    (token.kind === 'number' && token.quantity === 1) ||
    (token.kind === 'name' && /^1 | \(1\)$/.test(token.name));
  return isOne && tokens[index + 1]?.kind === 'price';
}

/** Marketplaces print the price of their one item below a heading, such as "Payment details". */
function readSeparatelyPricedItem(tokens: Token[]): ItemRow[] {
  if (filterTokens(tokens, 'price').length !== 1) {
    return [];
  }
  const cardTokens = tokens.filter(({ kind }) => kind !== 'boundary');
  return readStackedCards(cardTokens, hasPrice, false).filter(({ name }) => isProductName(name));
}

/** Returns each general layout's reading of the items, the most specific layout first. */
export function proposeItemLists(lines: Line[], allTokens: Token[], currency: string): ItemRow[][] {
  const tableRows = listTableRows(lines);
  const tokens = removeAttributeNumbers(tableRows, allTokens);
  const hasQuantityColumn = lines.some(isQuantityHeader) || tokens.some(isQuantityOfOne);
  const cardTokens = normalizeCardTokens(tokens);
  const longCardTokens = cardTokens.filter((token) => token.kind !== 'boundary' || !token.isWeak);
  const gridTokens = transposeItemGrids(tokens);
  const lists = [
    readColumnTable(tableRows, tokens, currency),
    readStackedCards(cardTokens, hasPrice, hasQuantityColumn),
    readStackedCards(cardTokens, hasPriceAndQuantity, hasQuantityColumn),
    readStackedCards(longCardTokens, hasPrice, hasQuantityColumn),
    readStackedCards(gridTokens, hasPrice, hasQuantityColumn),
    readStackedCards(gridTokens, hasPriceAndQuantity, hasQuantityColumn),
    readStackedCards(cardTokens, hasQuantity, hasQuantityColumn),
    readStackedCards(cardTokens, hasProductCode, hasQuantityColumn),
    readSeparatelyPricedItem(cardTokens),
  ];
  return [...lists, ...lists.flatMap(listShorterVariants)].filter((rows) => rows.length > 0);
}
