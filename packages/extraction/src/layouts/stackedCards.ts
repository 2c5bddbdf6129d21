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

export function hasProductCode(card: Token[]): boolean {
  return card.some(({ kind }) => kind === 'productCode');
}

export function hasPriceAndQuantity(card: Token[]): boolean {
  return hasPrice(card) && hasQuantity(card);
}

/** Matches the count in the first cell of a row such as "2 | Mug | $9.00". */
function isLeadingCount({ kind, line }: Token, card: Token[], nextToken?: Token): boolean {
  return (
    (kind === 'quantity' || kind === 'number') &&
    card.at(-1)?.line.rowIndex !== line.rowIndex &&
    nextToken?.line.rowIndex === line.rowIndex &&
    nextToken.line.cellIndex !== line.cellIndex &&
    (nextToken.kind === 'name' || nextToken.kind === 'image')
  );
}

function startsNextCard({ kind }: Token, card: Token[], nextToken?: Token): boolean {
  const isNextQuantity = kind === 'quantity' && hasQuantity(card) && nextToken?.kind === 'name';
  return kind === 'name' || kind === 'image' || isNextQuantity;
}

function splitIntoCards(tokens: Token[], isComplete: CompletionRule): Token[][] {
  const cards: Token[][] = [];
  let card: Token[] = [];
  for (const [index, token] of tokens.entries()) {
    const nextToken = tokens[index + 1];
    if (token.kind === 'boundary' || isSubtotalToken(token) || isTotalToken(token)) {
      cards.push(card);
      card = [];
    } else if (
      isLeadingCount(token, card, nextToken) ||
      (isComplete(card) && startsNextCard(token, card, nextToken))
    ) {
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
