import { convertToEpochDay } from '../dates';
import type { Purchase } from './purchase';

/** A payment service can send its receipt up to 3 days before or after the shop. */
const DAY_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];

export type Payment = Pick<Purchase, 'totalMinor' | 'currency' | 'orderDate'>;

/** Returns null for a payment that resembles no other: one that is free, or lacks a field. */
function createPaymentKey(
  { totalMinor, currency, orderDate }: Payment,
  dayOffset: number,
): string | null {
  return totalMinor && orderDate
    ? `${totalMinor}:${currency}:${convertToEpochDay(orderDate) + dayOffset}`
    : null;
}

export function createPaymentIndex(payments: readonly Payment[]): ReadonlySet<string> {
  const keys = payments.map((payment) => createPaymentKey(payment, 0));
  return new Set(keys.filter((key) => key !== null));
}

/** Returns true if `paymentIndex` has the same total and currency within 3 days of `payment`. */
export function hasSimilarPayment(paymentIndex: ReadonlySet<string>, payment: Payment): boolean {
  return DAY_OFFSETS.some((dayOffset) => {
    const key = createPaymentKey(payment, dayOffset);
    return key !== null && paymentIndex.has(key);
  });
}

/**
 * Returns a purchase with the same total and currency within 3 days of `payment`.
 * @param payment - Has an `id` when it is itself one of `purchases`.
 */
export function findSimilarPurchase(
  purchases: Iterable<Purchase>,
  payment: Payment & { id?: string },
): Purchase | undefined {
  const paymentIndex = createPaymentIndex([payment]);
  return [...purchases].find(
    (purchase) =>
      // Comparing the totals first avoids creating keys for every purchase.
      purchase.totalMinor === payment.totalMinor &&
      purchase.id !== payment.id &&
      hasSimilarPayment(paymentIndex, purchase),
  );
}
