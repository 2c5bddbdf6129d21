import { sumValues } from '../collections';
import { filterTokens, type Token } from '../tokens/token';
import { cleanName, selectName } from './itemName';
import type { ItemRow } from './itemRow';

/**
 * An unlabelled integer is the quantity when the prices prove it, or when it has its own cell in a
 * price's row. Elsewhere it could be a size.
 */
function findUnlabelledQuantity(card: Token[], hasQuantityColumn: boolean): number | undefined {
  const prices = filterTokens(card, 'price');
  const amounts = new Set(prices.map(({ amountMinor }) => amountMinor));
  const numbers = filterTokens(card, 'number');
  const provenNumber = numbers.find(
    ({ quantity }) =>
      quantity > 1 && [...amounts].some((amount) => amount > 0 && amounts.has(amount * quantity)),
  );
  const columnNumber = numbers.findLast(
    ({ quantity, line: { rowIndex, cellIndex } }) =>
      hasQuantityColumn ||
      quantity === 1 ||
      prices.some(({ line }) => line.rowIndex === rowIndex && line.cellIndex !== cellIndex),
  );
  return (provenNumber ?? columnNumber)?.quantity;
}

/** Reads the tokens of one item. Returns null when no name precedes its first price. */
export function readCard(card: Token[], hasQuantityColumn: boolean): ItemRow | null {
  const priceIndex = card.findIndex(({ kind }) => kind === 'price');
  const nameEndIndex = priceIndex === -1 ? card.length : priceIndex;
  const nameToken = selectName(filterTokens(card.slice(0, nameEndIndex), 'name'), card);
  if (!nameToken) {
    return null;
  }
  const { multiplied } = nameToken;
  const quantity =
    filterTokens(card, 'quantity').at(-1)?.quantity ??
    findUnlabelledQuantity(card, hasQuantityColumn) ??
    multiplied?.quantity ??
    null;
  const discounts = filterTokens(card.slice(card.indexOf(nameToken)), 'summary').filter(
    ({ summaryKind }) => summaryKind === 'discount',
  );
  return {
    // Beside "Qty: 1", the "2x" of "2x HDMI cable" is a pack size and stays in the name.
    name: cleanName(multiplied?.quantity === quantity ? multiplied.name : nameToken.name),
    quantity,
    prices: filterTokens(card, 'price').map(({ amountMinor, basis }) => ({ amountMinor, basis })),
    discountMinor: sumValues(discounts.map(({ amountMinor }) => amountMinor)),
  };
}
