import { groupConsecutive } from '../collections';
import { findColumnKind } from '../labels/columnLabel';
import { compileLabels } from '../labels/labels';
import { createKey } from '../labels/phraseSet';
import type { Line } from '../normalize/line';
import { isSubtotalToken, isTotalToken, type Token } from '../tokens/token';
import { readColumnTable } from './columnTable';
import type { ItemRow } from './itemRow';
import { hasPrice, hasPriceAndQuantity, hasQuantity, readStackedCards } from './stackedCards';

const QUANTITY_LABELS = compileLabels('quantityLabel');

/** Reads "Total: $18.00" as an item's price wherever it directly follows the item's other fields. */
function convertItemTotalsToPrices(tokens: Token[]): Token[] {
  const orderTotalIndex = tokens.findLastIndex(isTotalToken);
  return tokens.map((token, index) => {
    const isItemTotal =
      token.kind === 'summary' &&
      index < orderTotalIndex &&
      (isTotalToken(token) || isSubtotalToken(token)) &&
      tokens[index - 1]?.kind === 'quantity' &&
      findColumnKind(createKey(token.line.text.split(':')[0] ?? '')) === 'lineTotalLabel';
    return isItemTotal
      ? { kind: 'price', amountMinor: token.amountMinor, basis: 'lineTotal', line: token.line }
      : token;
  });
}

/** Drops the second of two equal rows, which may be the mobile copy of the first. */
function removeRepeatedRows(rows: ItemRow[]): ItemRow[] {
  return groupConsecutive(rows, ({ name }) => name).flatMap((equalRows) =>
    equalRows.filter((_, index) => index % 2 === 0),
  );
}

/** Reorders cards that show the price between the image and the name. */
function movePricesAfterNames(tokens: Token[]): Token[] {
  const groups = groupConsecutive(tokens, ({ kind }) => kind);
  const getKind = (index: number): string | undefined => groups[index]?.[0]?.kind;
  const isEarlyPrice = (index: number): boolean =>
    getKind(index - 1) === 'image' && getKind(index) === 'price' && getKind(index + 1) === 'name';
  return groups.flatMap((group, index) => {
    if (isEarlyPrice(index)) {
      return [];
    }
    return isEarlyPrice(index - 1) ? [...group, ...(groups[index - 1] ?? [])] : group;
  });
}

function listShorterVariants(rows: ItemRow[]): ItemRow[][] {
  const variants = [rows.filter(({ quantity }) => quantity !== null), removeRepeatedRows(rows)];
  return variants.filter((variant) => variant.length < rows.length);
}

function isQuantityHeader({ key }: Line): boolean {
  return QUANTITY_LABELS.matchesPart(key) && findColumnKind(key) !== undefined;
}

/** Returns each general layout's reading of the items, the most specific layout first. */
export function proposeItemLists(lines: Line[], tokens: Token[], currency: string): ItemRow[][] {
  const hasQuantityColumn = lines.some(isQuantityHeader);
  const cardTokens = movePricesAfterNames(convertItemTotalsToPrices(tokens));
  const lists = [
    readColumnTable(lines, tokens, currency),
    ...[hasPrice, hasPriceAndQuantity, hasQuantity].map((isComplete) =>
      readStackedCards(cardTokens, isComplete, hasQuantityColumn),
    ),
  ];
  return [...lists, ...lists.flatMap(listShorterVariants)].filter((rows) => rows.length > 0);
}
