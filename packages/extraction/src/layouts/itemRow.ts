import type { Price } from '../tokens/token';

/** An item as a layout read it. Reconciliation decides which of its amounts was paid. */
export type ItemRow = {
  name: string;
  /** Null when the document prints none. */
  quantity: number | null;
  prices: Price[];
  /** Discounts printed with the item, which its prices may or may not include. */
  discountMinor: number;
  /** True when the name or the quantity is ambiguous, which a matching sum cannot resolve. */
  isAmbiguous?: boolean;
};
