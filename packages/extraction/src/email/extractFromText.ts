import type { ExtractionResult } from '@inventory/core';

import { classifyDocument, type DocumentKind } from '../classify/documentKind';
import { createExtractedItems } from '../items/extractedItems';
import { readOrderMarkup } from '../markup/orderMarkup';
import { selectBestOrders } from './bestOrders';
import type { Message } from './forwardedMessage';
import { listMessageParts } from './messageParts';
import { convertMarkupToOrder, readOrders, type Order } from './orders';
import { MAX_ORDER_COUNT } from './orderSections';
import { isPurchase } from './purchaseEvidence';
import type { ExtractionOptions, TextDocument } from './textDocument';
import { restoreTruncatedNames } from './truncatedNames';

function createResult(
  order: Order,
  kind: DocumentKind,
  { subject, lines }: Pick<Message, 'subject' | 'lines'>,
): ExtractionResult {
  const { merchant, orderDate, transactionId, currency, totals } = order;
  // Shipping notices add up too, so the user confirms a purchase that the document does not state.
  const agreement = kind === 'unknown' ? 'unverified' : order.agreement;
  const items = restoreTruncatedNames(order.items, lines);
  return {
    isPurchase: kind !== 'reversal',
    isReversal: kind === 'reversal',
    merchant,
    orderDate,
    transactionId,
    currency,
    subtotalMinor: totals.subtotalMinor,
    totalMinor: totals.totalMinor,
    items: createExtractedItems({ items, agreement }, { merchant, lines: order.lines, subject }),
  };
}

function createNonPurchaseResult(merchant: string | null, currency: string): ExtractionResult {
  return {
    isPurchase: false,
    isReversal: false,
    merchant,
    orderDate: null,
    transactionId: null,
    currency,
    subtotalMinor: null,
    totalMinor: null,
    items: [],
  };
}

/** Returns one result per order. Any other document gives one result with `isPurchase: false`. */
export function extractFromText(
  document: TextDocument,
  { homeCurrency }: ExtractionOptions,
): ExtractionResult[] {
  const parts = listMessageParts(document);
  const ordersByPart = parts.map((part) => readOrders(part, homeCurrency));
  const visibleOrder = ordersByPart[0]?.[0];
  const markups = readOrderMarkup(document.html, visibleOrder?.currency ?? homeCurrency);
  const markupOrders = markups
    .slice(0, MAX_ORDER_COUNT)
    .map((markup) => convertMarkupToOrder(markup, visibleOrder));
  const orders = selectBestOrders(ordersByPart, markupOrders);

  const lines = parts.flatMap((part) => part.lines);
  const subject = parts[0]?.subject ?? '';
  const statedKind = classifyDocument(subject, lines);
  const kind = statedKind === 'unknown' ? (markups[0]?.kind ?? statedKind) : statedKind;
  if (kind === 'reversal' || orders.some((order) => isPurchase(kind, order))) {
    return orders.map((order) => createResult(order, kind, { subject, lines }));
  }
  return [createNonPurchaseResult(orders[0]?.merchant ?? null, homeCurrency)];
}
