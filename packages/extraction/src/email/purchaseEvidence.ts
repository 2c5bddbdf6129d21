import type { DocumentKind } from '../classify/documentKind';
import { compileLabels } from '../labels/labels';
import type { Order } from './orders';

const ITEM_LABELS = compileLabels('nameLabel', 'quantityLabel', 'itemsHeading');
const ORDER_LABELS = compileLabels('orderId');

/** Advertisements have names and prices too, but neither a matching sum nor item labels. */
function hasItemList({ agreement, items, lines }: Order): boolean {
  const hasItemLabel = lines.some(({ key }) => ITEM_LABELS.matchesStart(key));
  return agreement === 'exact' || (items.length > 0 && hasItemLabel);
}

/** Sign-in codes and support tickets have numbers too, but do not mention an order. */
function hasOrderNumber({ transactionId, lines }: Order): boolean {
  return transactionId !== null && lines.some(({ key }) => ORDER_LABELS.matchesPart(key));
}

/** A stated purchase needs one sign of an order. A document that states nothing needs two. */
export function isPurchase(kind: DocumentKind, order: Order): boolean {
  const { totalMinor, isCheckedOut } = order.totals;
  if (kind === 'purchase') {
    return totalMinor !== null || hasOrderNumber(order) || hasItemList(order);
  }
  return (
    kind === 'unknown' && totalMinor !== null && (order.transactionId !== null || isCheckedOut)
  );
}
