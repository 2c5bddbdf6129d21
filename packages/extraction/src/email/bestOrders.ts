import { findMaximum, sumValues } from '../collections';
import type { Agreement } from '../reconcile/reconcile';
import type { Order } from './orders';

const SCORE_BY_AGREEMENT: Record<Agreement, number> = {
  exact: 5,
  plausible: 4,
  mismatch: 3,
  unverified: 1,
};
/** A total without items outranks items without a total, such as the fees in attached terms. */
const TOTAL_ONLY_SCORE = 2;

function scoreOrder({ items, agreement, totals }: Order): number {
  const totalScore = totals.totalMinor === null ? 0 : TOTAL_ONLY_SCORE;
  return Math.max(totalScore, items.length > 0 ? SCORE_BY_AGREEMENT[agreement] : 0);
}

/**
 * Selects the orders of the part that reconciles best, and fills their missing fields from the
 * other parts. Markup is the first source of fields, but the last of items, because it often lacks
 * quantities.
 * @param ordersByPart - Of two equally good parts, the first is selected.
 */
export function selectBestOrders(ordersByPart: Order[][], markupOrders: Order[]): Order[] {
  const candidates = [...ordersByPart, markupOrders].filter((orders) => orders.length > 0);
  const bestOrders =
    findMaximum(candidates, (orders) => sumValues(orders.map(scoreOrder)) / orders.length) ?? [];
  const allOrders = [markupOrders, ...ordersByPart].flat();
  const findField = (name: 'merchant' | 'orderDate' | 'transactionId'): string | null =>
    allOrders.find((order) => order[name] !== null)?.[name] ?? null;
  const merchant = findField('merchant');
  const orderDate = findField('orderDate');
  // The body's order number is the one that later emails repeat; an invoice may have only its own.
  const sharedId = bestOrders.length === 1 ? findField('transactionId') : null;
  return bestOrders.map((order) => ({
    ...order,
    merchant,
    orderDate: order.orderDate ?? orderDate,
    transactionId: sharedId ?? order.transactionId,
  }));
}
