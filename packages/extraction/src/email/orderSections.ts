import { groupBy } from '@inventory/core';

import { findOrderId } from '../fields/transactionId';
import type { Line } from '../normalize/line';
import { isTotalToken, type Token } from '../tokens/token';

/** `orderId` is null when the section is the whole document. */
export type OrderSection = { orderId: string | null; lines: Line[]; tokens: Token[] };

/** Bounds the work that is repeated for each order of a message. */
export const MAX_ORDER_COUNT = 50;

/** Splits a document at its order numbers, if several of them are followed by their own total. */
export function splitIntoOrders(lines: Line[], tokens: Token[]): OrderSection[] {
  const wholeDocument = { orderId: null, lines, tokens };
  if (tokens.filter(isTotalToken).length <= 1) {
    return [wholeDocument];
  }
  const orderIdByLine = new Map<Line, string | null>();
  let currentOrderId: string | null = null;
  for (const [index, line] of lines.entries()) {
    currentOrderId = findOrderId(line.text, lines[index - 1]?.text ?? '') ?? currentOrderId;
    orderIdByLine.set(line, currentOrderId);
  }
  const getOrderId = (line: Line): string | null => orderIdByLine.get(line) ?? null;
  const tokensByOrderId = groupBy(tokens, ({ line }) => getOrderId(line));
  const sections = [...groupBy(lines, getOrderId)]
    .map(([orderId, orderLines]) => ({
      orderId,
      lines: orderLines,
      tokens: tokensByOrderId.get(orderId) ?? [],
    }))
    .filter((section) => section.orderId !== null && section.tokens.some(isTotalToken));
  const isSplit = sections.length > 1 && sections.length <= MAX_ORDER_COUNT;
  return isSplit ? sections : [wholeDocument];
}
