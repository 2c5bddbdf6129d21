import { sumValues } from '../collections';
import { filterTokens, type Token } from '../tokens/token';
import { findCardQuantity } from './cardQuantity';
import { cleanName, completeName } from './fullName';
import { isDoubtfulName, selectName } from './itemName';
import type { ItemRow } from './itemRow';

/** A discount in a row of its own after the item's last field applies to the whole order. */
function sumItemDiscounts(itemTokens: Token[]): number {
  const lastFieldIndex = itemTokens.findLastIndex(
    ({ kind }) => kind === 'price' || kind === 'quantity',
  );
  const lastRowIndex = itemTokens[lastFieldIndex]?.line.rowIndex;
  const ownTokens = itemTokens.filter(
    ({ line }, index) => index < lastFieldIndex || line.rowIndex === lastRowIndex,
  );
  return sumValues(
    filterTokens(ownTokens, 'summary')
      .filter(({ summaryKind }) => summaryKind === 'discount')
      .map(({ amountMinor }) => amountMinor),
  );
}

/** Reads the tokens of one item. Returns null when no name precedes its first price. */
export function readCard(card: Token[], hasQuantityColumn: boolean): ItemRow | null {
  const priceIndex = card.findIndex(({ kind }) => kind === 'price');
  const candidates = filterTokens(priceIndex === -1 ? card : card.slice(0, priceIndex), 'name');
  const nameToken = selectName(candidates, card);
  if (!nameToken) {
    return null;
  }
  const { quantity, name } = findCardQuantity(nameToken, card, hasQuantityColumn);
  const hasUnreadCount = quantity === null && card.some(({ kind }) => kind === 'number');
  return {
    name: cleanName(name ?? completeName(nameToken, candidates)),
    quantity,
    prices: filterTokens(card, 'price').map(({ amountMinor, basis }) => ({ amountMinor, basis })),
    discountMinor: sumItemDiscounts(card.slice(card.indexOf(nameToken))),
    isAmbiguous: hasUnreadCount || isDoubtfulName(nameToken, card),
  };
}
