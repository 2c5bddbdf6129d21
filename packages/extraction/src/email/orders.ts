import type { ExtractionResult } from '@inventory/core';

import { resolveCurrency } from '../amounts/currency';
import { findMerchant } from '../fields/merchant';
import { findOrderDate } from '../fields/orderDate';
import { findTotals, type Totals } from '../fields/totals';
import { findTransactionId } from '../fields/transactionId';
import { proposeItemLists } from '../layouts/proposeItemLists';
import { readSubjectItem } from '../layouts/subjectItem';
import type { OrderMarkup } from '../markup/orderMarkup';
import { isTextLine } from '../normalize/line';
import { reconcileItems, type Reconciliation } from '../reconcile/reconcile';
import { tokenizeLines } from '../tokens/tokenize';
import type { Message } from './forwardedMessage';
import { splitIntoOrders } from './orderSections';

/** An order as one part of a message shows it. */
export type Order = Pick<
  ExtractionResult,
  'merchant' | 'orderDate' | 'transactionId' | 'currency'
> &
  Reconciliation & { totals: Totals };

/** Returns at least one order, whose fields are null and whose items are empty if none is found. */
export function readOrders(message: Message, homeCurrency: string): Order[] {
  const { subject, sender, sentDate, lines } = message;
  const textLines = lines.filter(isTextLine);
  const currency = resolveCurrency(lines, { homeCurrency, senderAddress: sender?.address });
  const merchant = findMerchant(message);
  const dateHints = { referenceDate: sentDate, isMonthFirst: currency === 'USD' };
  const orderDate = findOrderDate(textLines, dateHints);
  const subjectItem = readSubjectItem(subject);

  return splitIntoOrders(lines, tokenizeLines(lines, currency)).map((section, index) => {
    const transactionId =
      section.orderId ??
      findTransactionId([subject, ...textLines.map(({ text }) => text)], merchant?.isPayee);
    const totals = findTotals(section.tokens);
    const bodyLists = proposeItemLists(section.lines, section.tokens, currency);
    const isSubjectUsed = bodyLists.length === 0 && index === 0 && subjectItem !== null;
    const reconciliation = reconcileItems(isSubjectUsed ? [[subjectItem]] : bodyLists, totals);
    return {
      merchant: merchant?.name ?? null,
      orderDate,
      transactionId,
      currency,
      totals,
      ...reconciliation,
    };
  });
}

/** Markup has no subtotal or charges, so it is also checked against the visible order's amounts. */
export function convertMarkupToOrder(markup: OrderMarkup, visibleTotals?: Totals): Order {
  const { kind, rows, totalMinor, ...fields } = markup;
  const totals = {
    subtotalMinor: visibleTotals?.subtotalMinor ?? null,
    totalMinor: totalMinor ?? visibleTotals?.totalMinor ?? null,
    hasPayment: false,
    expectedSumsMinor: [
      ...(visibleTotals?.expectedSumsMinor ?? []),
      ...(totalMinor ? [totalMinor] : []),
    ],
  };
  return { ...fields, totals, ...reconcileItems(rows.length > 0 ? [rows] : [], totals) };
}
