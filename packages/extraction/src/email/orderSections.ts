import { groupBy } from '@inventory/core';

import { findOrderId } from '../fields/transactionId';
import type { Line } from '../normalize/line';
import { isTotalToken, type Token } from '../tokens/token';

/** `orderId` is null when the section is the whole document. */
export type OrderSection = { orderId: string | null; lines: Line[]; tokens: Token[] };

/** Splits a document at its order numbers, if several of them are followed by their own total. */
export function splitIntoOrders(lines: Line[], tokens: Token[]): OrderSection[] {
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
  return sections.length > 1 ? sections : [{ orderId: null, lines, tokens }];
}
