import { sumValues } from '../collections';
import { filterTokens, type Token, type TokenOfKind } from '../tokens/token';
import { appendDescription, cleanName, selectName } from './itemName';
import type { ItemRow } from './itemRow';

type CountedName = { name: string; quantity: number };

const COUNTED_NAME_PATTERNS = [
  /^(?<count>[1-9]\d{0,2}) (?<name>.+)$/,
  /^(?<name>.+) (?<count>[1-9]\d{0,2})$/,
];

/** Returns true when one of the card's prices is `quantity` times another. */
function isProvenQuantity(quantity: number, card: Token[]): boolean {
  const prices = filterTokens(card, 'price').filter(({ amountMinor }) => amountMinor > 0);
  return prices.some((unit) =>
    prices.some((total) => total !== unit && total.amountMinor === unit.amountMinor * quantity),
  );
}

/**
 * An unlabelled integer is the quantity when the prices prove it, or when it has its own cell in a
 * price's row. Elsewhere it could be a size.
 */
function findUnlabelledQuantity(card: Token[], hasQuantityColumn: boolean): number | undefined {
  const prices = filterTokens(card, 'price');
  const numbers = filterTokens(card, 'number');
  const provenNumber = numbers.find(
    ({ quantity }) => quantity > 1 && isProvenQuantity(quantity, card),
  );
  const columnNumber = numbers.findLast(
    ({ quantity, line: { rowIndex, cellIndex } }) =>
      hasQuantityColumn ||
      quantity === 1 ||
      prices.some(({ line }) => line.rowIndex === rowIndex && line.cellIndex !== cellIndex),
  );
  return (provenNumber ?? columnNumber)?.quantity;
}

/** Reads a text row whose columns are one space apart, such as "2 Trowel 8.50 17.00". */
function findCountInName(
  nameToken: TokenOfKind<'name'>,
  card: Token[],
  hasQuantityColumn: boolean,
): CountedName | undefined {
  if (!filterTokens(card, 'price').some(({ line }) => line === nameToken.line)) {
    return undefined;
  }
  const candidates = COUNTED_NAME_PATTERNS.flatMap((pattern) => {
    const { name, count } = pattern.exec(nameToken.name)?.groups ?? {};
    return name === undefined ? [] : { name, quantity: Number(count) };
  });
  const provenCandidate = candidates.find(({ quantity }) => isProvenQuantity(quantity, card));
  return provenCandidate ?? (hasQuantityColumn ? candidates[0] : undefined);
}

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
  const separateQuantity =
    filterTokens(card, 'quantity').at(-1)?.quantity ??
    findUnlabelledQuantity(card, hasQuantityColumn);
  const counted = nameToken.multiplied ?? findCountInName(nameToken, card, hasQuantityColumn);
  const quantity = separateQuantity ?? counted?.quantity ?? null;
  // Beside "Qty: 1", the "2x" of "2x HDMI cable" is a pack size and stays in the name.
  const name =
    counted?.quantity === quantity ? counted.name : appendDescription(nameToken, candidates);
  return {
    name: cleanName(name),
    quantity,
    prices: filterTokens(card, 'price').map(({ amountMinor, basis }) => ({ amountMinor, basis })),
    discountMinor: sumItemDiscounts(card.slice(card.indexOf(nameToken))),
  };
}
