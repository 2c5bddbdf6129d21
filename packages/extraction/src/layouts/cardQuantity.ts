import { MAX_QUANTITY } from '@inventory/core';

import { filterTokens, type Token, type TokenOfKind } from '../tokens/token';

type CountedName = { name: string; quantity: number };

const LEADING_COUNT_PATTERN = /^(?<count>[1-9]\d{0,2}) (?<name>.+)$/;
const COUNTED_NAME_PATTERNS = [
  LEADING_COUNT_PATTERN,
  /^(?<name>.+) (?<count>[1-9]\d{0,2})$/,
  /^(?<name>.+) \((?<count>[1-9]\d{0,2})\)$/,
];

/** Returns true when one of the card's prices is `quantity` times another. */
function isProvenQuantity(quantity: number, card: Token[]): boolean {
  const prices = filterTokens(card, 'price').filter(({ amountMinor }) => amountMinor > 0);
  return prices.some((unit) =>
    prices.some((total) => total !== unit && total.amountMinor === unit.amountMinor * quantity),
  );
}

function hasOwnCellInPriceRow(number: Token, card: Token[]): boolean {
  const rowTokens = card.filter(
    (token) => token !== number && token.line.rowIndex === number.line.rowIndex,
  );
  return (
    rowTokens.some(({ kind }) => kind === 'price') &&
    rowTokens.every(({ line }) => line.cellIndex !== number.line.cellIndex)
  );
}

/**
 * An unlabelled integer is the quantity when the prices prove it, or when it has its own cell in a
 * price's row. Elsewhere it could be a size.
 */
function findUnlabelledQuantity(card: Token[], hasQuantityColumn: boolean): number | undefined {
  const numbers = filterTokens(card, 'number');
  const provenNumber = numbers.find(
    ({ quantity }) => quantity > 1 && isProvenQuantity(quantity, card),
  );
  const columnNumber = numbers.findLast(
    (number) => hasQuantityColumn || number.quantity === 1 || hasOwnCellInPriceRow(number, card),
  );
  return (provenNumber ?? columnNumber)?.quantity;
}

/** A number that ends a name in a cell of its own is a model or a size, as in "Trowel 100". */
function listCountPatterns({ line }: Token, card: Token[]): RegExp[] {
  const priceLines = filterTokens(card, 'price').map((price) => price.line);
  if (priceLines.includes(line)) {
    return COUNTED_NAME_PATTERNS;
  }
  const isInPriceRow = priceLines.some(({ rowIndex }) => rowIndex === line.rowIndex);
  return isInPriceRow ? [LEADING_COUNT_PATTERN] : [];
}

/** Reads a text row whose columns are one space apart, such as "2 Trowel 8.50 17.00". */
function findCountInName(
  nameToken: TokenOfKind<'name'>,
  card: Token[],
  hasQuantityColumn: boolean,
): CountedName | undefined {
  const candidates = listCountPatterns(nameToken, card).flatMap((pattern) => {
    const { name, count } = pattern.exec(nameToken.name)?.groups ?? {};
    return name === undefined ? [] : { name, quantity: Number(count) };
  });
  const provenCandidate = candidates.find(({ quantity }) => isProvenQuantity(quantity, card));
  return provenCandidate ?? (hasQuantityColumn ? candidates[0] : undefined);
}

/** Derives an unreadable quantity from a unit price that is followed by a multiple of it. */
function findImpliedQuantity(card: Token[]): number | null {
  const [unit, total] = filterTokens(card, 'price').slice(-2);
  const ratio = (total?.amountMinor ?? NaN) / (unit?.amountMinor ?? NaN);
  return Number.isInteger(ratio) && ratio >= 1 && ratio <= MAX_QUANTITY ? ratio : null;
}

/** Returns the item's quantity and, if it was part of the name's text, the name without it. */
export function findCardQuantity(
  nameToken: TokenOfKind<'name'>,
  card: Token[],
  hasQuantityColumn: boolean,
): { quantity: number | null; name?: string } {
  const separateQuantity =
    filterTokens(card, 'quantity').at(-1)?.quantity ??
    findUnlabelledQuantity(card, hasQuantityColumn);
  const countedName = nameToken.multiplied ?? findCountInName(nameToken, card, hasQuantityColumn);
  // Beside "Qty: 1", the "2x" of "2x HDMI cable" is a pack size and stays in the name.
  if (separateQuantity !== undefined && separateQuantity !== countedName?.quantity) {
    return { quantity: separateQuantity };
  }
  return countedName ?? { quantity: hasQuantityColumn ? findImpliedQuantity(card) : null };
}
