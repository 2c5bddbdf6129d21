import { groupConsecutive } from '../collections';
import { findColumnKind } from '../labels/columnLabel';
import { createKey } from '../labels/phraseSet';
import { isSubtotalToken, isTotalToken, type Token } from '../tokens/token';

/** Returns true after a field of an item without a price, or a name that repeats its image. */
function followsItem(tokens: Token[], index: number): boolean {
  const [earlier, previous] = [tokens[index - 2], tokens[index - 1]];
  const isPicturedName =
    earlier?.kind === 'image' &&
    previous?.kind === 'name' &&
    earlier.line.key.startsWith(previous.line.key);
  const isItemField = previous?.kind === 'quantity' || previous?.kind === 'productCode';
  return (isItemField && earlier?.kind !== 'price') || isPicturedName;
}

function hasLineTotalLabel({ line }: Token): boolean {
  const label = line.text.slice(0, line.amounts[0]?.startIndex);
  return findColumnKind(createKey(label)) === 'lineTotalLabel';
}

function isItemAmount(token: Token | undefined): boolean {
  return token?.kind === 'price' || (token?.kind === 'summary' && token.summaryKind === 'discount');
}

function isUnitPrice(token: Token | undefined): boolean {
  return token?.kind === 'price' && token.basis === 'unit';
}

/** Reads "Total: $18.00" as the price of the item that it directly follows. */
function convertItemTotalsToPrices(tokens: Token[]): Token[] {
  const lastSummaryIndex = tokens.findLastIndex(({ kind }) => kind === 'summary');
  const firstSubtotalIndex = tokens.findIndex(isSubtotalToken);
  const lastSubtotalIndex = tokens.findLastIndex(isSubtotalToken);
  return tokens.map((token, index) => {
    const isInItemList =
      (index < firstSubtotalIndex && isItemAmount(tokens[index - 1])) ||
      (index < lastSubtotalIndex && isUnitPrice(tokens[index - 1]));
    const isItemTotal =
      token.kind === 'summary' &&
      index < lastSummaryIndex &&
      (isTotalToken(token) || isSubtotalToken(token)) &&
      (isInItemList || followsItem(tokens, index)) &&
      hasLineTotalLabel(token);
    return isItemTotal
      ? { kind: 'price', amountMinor: token.amountMinor, basis: 'lineTotal', line: token.line }
      : token;
  });
}

/** Reorders cards that show the price between the image and the name. */
function movePricesAfterNames(tokens: Token[]): Token[] {
  const groups = groupConsecutive(tokens, ({ kind }) => kind);
  const getKind = (index: number): string | undefined => groups[index]?.[0]?.kind;
  // A labelled price is a field below the name, never the card's title.
  const isLabelled = (index: number): boolean => !!groups[index]?.[0]?.line.text.includes(':');
  const isEarlyPrice = (index: number): boolean =>
    getKind(index - 1) === 'image' &&
    getKind(index) === 'price' &&
    getKind(index + 1) === 'name' &&
    !isLabelled(index);
  return groups.flatMap((group, index) => {
    if (isEarlyPrice(index)) {
      return [];
    }
    return isEarlyPrice(index - 1) ? [...group, ...(groups[index - 1] ?? [])] : group;
  });
}

/** Gives unusual cards the order that the card layouts read: a name, and then its prices. */
export function normalizeCardTokens(tokens: Token[]): Token[] {
  return movePricesAfterNames(convertItemTotalsToPrices(tokens));
}
