import type { SummaryKind } from '../labels/summaryLabel';
import type { Line } from '../normalize/line';

/** What an amount beside an item stands for. Without a label, reconciliation decides. */
export type PriceBasis = 'unit' | 'lineTotal';

export type Price = { amountMinor: number; basis: PriceBasis | null };

type TokenContent =
  /** Text that may be a product name. In "2 x Mug", `multiplied` holds 2 and "Mug". */
  | {
      kind: 'name';
      name: string;
      isLabelled: boolean;
      multiplied: { quantity: number; name: string } | null;
    }
  | { kind: 'quantity'; quantity: number }
  /** An integer without a label: a quantity, a size or a position. */
  | { kind: 'number'; quantity: number }
  | ({ kind: 'price' } & Price)
  | { kind: 'summary'; summaryKind: SummaryKind; amountMinor: number }
  | { kind: 'productCode' }
  | { kind: 'image' }
  /** A heading ends an item. A weak boundary, such as an order number, can be inside one. */
  | { kind: 'boundary'; isWeak: boolean };

/** The meaning of a line or of a part of it. */
export type Token = TokenContent & { line: Line };

export type TokenOfKind<Kind extends Token['kind']> = Extract<Token, { kind: Kind }>;

export function filterTokens<Kind extends Token['kind']>(
  tokens: readonly Token[],
  kind: Kind,
): TokenOfKind<Kind>[] {
  return tokens.filter((token): token is TokenOfKind<Kind> => token.kind === kind);
}

export function isQuantityToken(token: Token): boolean {
  return token.kind === 'quantity' || (token.kind === 'name' && token.multiplied !== null);
}

export function isTotalToken(token: Token): boolean {
  return token.kind === 'summary' && ['total', 'grandTotal'].includes(token.summaryKind);
}

export function isSubtotalToken(token: Token): boolean {
  return token.kind === 'summary' && token.summaryKind === 'subtotal';
}
