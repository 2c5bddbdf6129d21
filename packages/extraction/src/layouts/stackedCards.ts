import { isQuantityToken, isSubtotalToken, isTotalToken, type Token } from '../tokens/token';
import { readCard } from './cardRow';
import type { ItemRow } from './itemRow';

/** Returns true once `card` has the fields that every item of the layout has. */
export type CompletionRule = (card: Token[]) => boolean;

/** Text further above an item's amounts than this does not belong to the item. */
const MAX_CARD_TOKEN_COUNT = 16;

export function hasPrice(card: Token[]): boolean {
  return card.some(({ kind }) => kind === 'price');
}

export function hasQuantity(card: Token[]): boolean {
  return card.some(isQuantityToken);
}

export function hasPriceAndQuantity(card: Token[]): boolean {
  return hasPrice(card) && hasQuantity(card);
}

/** Matches the count in the first cell of a row such as "2 | Mug | $9.00". */
function isLeadingCount({ line }: Token, card: Token[], nextToken: Token | undefined): boolean {
  return (
    card.at(-1)?.line.rowIndex !== line.rowIndex &&
    nextToken?.line.rowIndex === line.rowIndex &&
    nextToken.line.cellIndex !== line.cellIndex &&
    (nextToken.kind === 'name' || nextToken.kind === 'image')
  );
}

function startsNextCard(token: Token, card: Token[], nextToken: Token | undefined): boolean {
  switch (token.kind) {
    case 'name':
    case 'image':
      return true;
    case 'quantity':
      return (
        isLeadingCount(token, card, nextToken) || (hasQuantity(card) && nextToken?.kind === 'name')
      );
    case 'number':
      return isLeadingCount(token, card, nextToken);
    default:
      return false;
  }
}

function splitIntoCards(tokens: Token[], isComplete: CompletionRule): Token[][] {
  const cards: Token[][] = [];
  let card: Token[] = [];
  for (const [index, token] of tokens.entries()) {
    if (token.kind === 'boundary' || isSubtotalToken(token) || isTotalToken(token)) {
      cards.push(card);
      card = [];
    } else if (isComplete(card) && startsNextCard(token, card, tokens[index + 1])) {
      cards.push(card);
      card = [token];
    } else {
      card = [...card, token].slice(-MAX_CARD_TOKEN_COUNT);
    }
  }
  return [...cards, card].filter(isComplete);
}

/**
 * Reads items that follow one another as a name and then amounts, whether in cards, table rows or
 * lines of text. An item ends where it is complete and other text or an image begins.
 */
export function readStackedCards(
  tokens: Token[],
  isComplete: CompletionRule,
  hasQuantityColumn: boolean,
): ItemRow[] {
  return splitIntoCards(tokens, isComplete).flatMap(
    (card) => readCard(card, hasQuantityColumn) ?? [],
  );
}
