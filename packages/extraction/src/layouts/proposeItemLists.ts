import { groupConsecutive } from '../collections';
import { findColumnKind } from '../labels/columnLabel';
import { compileLabels } from '../labels/labels';

import type { Line } from '../normalize/line';
import type { Token } from '../tokens/token';
import { normalizeCardTokens } from './cardTokens';
import { readColumnTable } from './columnTable';
import type { ItemRow } from './itemRow';
import {
  hasPrice,
  hasPriceAndQuantity,
  hasProductCode,
  hasQuantity,
  readStackedCards,
} from './stackedCards';

const QUANTITY_LABELS = compileLabels('quantityLabel');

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

function isQuantityHeader({ key }: Line): boolean {
  return QUANTITY_LABELS.matchesPart(key) && findColumnKind(key) !== undefined;
}

/** Returns each general layout's reading of the items, the most specific layout first. */
export function proposeItemLists(lines: Line[], tokens: Token[], currency: string): ItemRow[][] {
  const hasQuantityColumn = lines.some(isQuantityHeader);
  const cardTokens = normalizeCardTokens(tokens);
  const longCardTokens = cardTokens.filter((token) => token.kind !== 'boundary' || !token.isWeak);
  const lists = [
    readColumnTable(lines, tokens, currency),
    readStackedCards(cardTokens, hasPrice, hasQuantityColumn),
    readStackedCards(cardTokens, hasPriceAndQuantity, hasQuantityColumn),
    readStackedCards(longCardTokens, hasPrice, hasQuantityColumn),
    readStackedCards(cardTokens, hasQuantity, hasQuantityColumn),
    readStackedCards(cardTokens, hasProductCode, hasQuantityColumn),
  ];
  return [...lists, ...lists.flatMap(listShorterVariants)].filter((rows) => rows.length > 0);
}
