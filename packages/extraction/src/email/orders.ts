import type { ExtractionResult } from '@inventory/core';

import { resolveCurrency } from '../amounts/currency';
import { findMerchant } from '../fields/merchant';
import { findOrderDate } from '../fields/orderDate';
import { findTotals, type Totals } from '../fields/totals';
import { findTransactionId } from '../fields/transactionId';
import { proposeItemLists } from '../layouts/proposeItemLists';
import { findUnpricedItem } from '../layouts/unpricedItem';
import type { OrderMarkup } from '../markup/orderMarkup';
import { isTextLine, type Line } from '../normalize/line';
import { reconcileItems, type Reconciliation } from '../reconcile/reconcile';
import { tokenizeLines } from '../tokens/tokenize';
import type { Message } from './forwardedMessage';
import { splitIntoOrders, type OrderSection } from './orderSections';

/** An order as one part of a message shows it. */
export type Order = Pick<
  ExtractionResult,
  'merchant' | 'orderDate' | 'transactionId' | 'currency'
> &
  Reconciliation & { totals: Totals; lines: Line[] };

function readItems(
  section: OrderSection,
  subject: string,
  currency: string,
): Reconciliation & { totals: Totals } {
  const totals = findTotals(section.tokens);
  const reconciliation = reconcileItems(
    proposeItemLists(section.lines, section.tokens, currency),
    totals,
  );
  const unpricedItem =
    reconciliation.items.length === 0 && findUnpricedItem(subject, section.tokens);
  return { totals, ...(unpricedItem ? reconcileItems([[unpricedItem]], totals) : reconciliation) };
}

/** Returns at least one order, whose fields are null and whose items are empty if none is found. */
export function readOrders(message: Message, homeCurrency: string): Order[] {
  const { subject, sender, sentDate, lines } = message;
  const textLines = lines.filter(isTextLine);
  const currency = resolveCurrency(lines, { homeCurrency, senderAddress: sender?.address });
  const merchant = findMerchant(message);
  const orderDate = findOrderDate(textLines, {
    referenceDate: sentDate,
    isMonthFirst: currency === 'USD',
  });
  const transactionId = findTransactionId(
    [subject, ...textLines.map(({ text }) => text)],
    merchant?.isPayee,
  );

  return splitIntoOrders(lines, tokenizeLines(lines, currency)).map((section, index) => ({
    merchant: merchant?.name ?? null,
    orderDate,
    transactionId: section.orderId ?? transactionId,
    currency,
    lines: section.lines,
    // A subject names one item, so it can describe only one of the orders.
    ...readItems(section, index === 0 ? subject : '', currency),
  }));
}

/** Markup has no subtotal or charges, so it is also checked against the visible order's amounts. */
export function convertMarkupToOrder(markup: OrderMarkup, visibleOrder?: Order): Order {
  const visibleTotals = visibleOrder?.totals;
  const { kind, rows, totalMinor, ...fields } = markup;
  const totals = {
    subtotalMinor: visibleTotals?.subtotalMinor ?? null,
    totalMinor: totalMinor ?? visibleTotals?.totalMinor ?? null,
    isCheckedOut: false,
    expectedSumsMinor: [
      ...(visibleTotals?.expectedSumsMinor ?? []),
      ...(totalMinor ? [totalMinor] : []),
    ],
  };
  return {
    ...fields,
    totals,
    lines: visibleOrder?.lines ?? [],
    ...reconcileItems(rows.length > 0 ? [rows] : [], totals),
  };
}
