import { isQuantityToken, isSubtotalToken, isTotalToken, type Token } from './token';

function convertToFee(token: Token): Token {
  return token.kind === 'price'
    ? { kind: 'summary', summaryKind: 'fee', amountMinor: token.amountMinor, line: token.line }
    : token;
}

/** An amount between a subtotal and the total is a charge, whatever its label says. */
export function convertUnknownCharges(tokens: Token[]): Token[] {
  const chargeIndexes = new Set<number>();
  let pendingIndexes: number[] | null = null;
  for (const [index, token] of tokens.entries()) {
    if (isSubtotalToken(token)) {
      pendingIndexes = [];
    } else if (isTotalToken(token)) {
      pendingIndexes?.forEach((pendingIndex) => chargeIndexes.add(pendingIndex));
      pendingIndexes = null;
    } else if (isQuantityToken(token) || token.kind === 'number' || token.kind === 'image') {
      // More items follow, so that subtotal did not start the totals block.
      pendingIndexes = null;
    } else {
      pendingIndexes?.push(index);
    }
  }
  return tokens.map((token, index) => (chargeIndexes.has(index) ? convertToFee(token) : token));
}
