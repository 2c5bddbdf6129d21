import { groupConsecutive } from '../collections';
import { findColumnKind } from '../labels/columnLabel';
import { createKey } from '../labels/phraseSet';
import type { Line } from '../normalize/line';
import { isSubtotalToken, isTotalToken, type Token } from '../tokens/token';
import { readColumnTable } from './columnTable';
import type { ItemRow } from './itemRow';
import { hasPrice, hasPriceAndQuantity, hasQuantity, readStackedCards } from './stackedCards';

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

function listVariants(rows: ItemRow[]): ItemRow[][] {
  const shorterLists = [rows.filter(({ quantity }) => quantity !== null), removeRepeatedRows(rows)];
  return [rows, ...shorterLists.filter((list) => list.length < rows.length)];
}

/** Returns each general layout's reading of the items, the most specific layout first. */
export function proposeItemLists(lines: Line[], tokens: Token[], currency: string): ItemRow[][] {
  const hasQuantityColumn = lines.some(({ key }) => findColumnKind(key) === 'quantityLabel');
  const cardTokens = convertItemTotalsToPrices(tokens);
  const cardLists = [hasPrice, hasPriceAndQuantity, hasQuantity].map((isComplete) =>
    readStackedCards(cardTokens, isComplete, hasQuantityColumn),
  );
  return [readColumnTable(lines, tokens, currency), ...cardLists]
    .flatMap(listVariants)
    .filter((rows) => rows.length > 0);
}
