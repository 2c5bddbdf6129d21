import { hash } from 'node:crypto';
import {
  countDaysBetween,
  normalizeMerchant,
  normalizeText,
  type CalendarDate,
} from '@inventory/core';
import type { IncomingOrder } from './incomingOrder';

/** Shorter IDs, such as "1001", recur: a shop restarts its numbering, or two shops share a name. */
const MIN_UNIQUE_ID_LENGTH = 7;
/** Copies of one message can be dated in different time zones. */
export const DATE_TOLERANCE_DAYS = 1;

const SEPARATOR_PATTERN = /[^\p{L}\p{M}\p{N}]+/gu;

/** Retains only letters and digits, without case or accents: "#A-12" becomes "a12". */
export function createComparisonKey(text: string | null): string {
  return normalizeText(text ?? '').replace(SEPARATOR_PATTERN, '');
}

/** Returns true if the order's key identifies it only together with its date. */
export function hasShortId({ transactionId }: IncomingOrder): boolean {
  return createComparisonKey(transactionId).length < MIN_UNIQUE_ID_LENGTH;
}

/** An unknown date matches every date. */
export function isSameDate(first: CalendarDate | null, second: CalendarDate | null): boolean {
  return (
    first === null ||
    second === null ||
    Math.abs(countDaysBetween(first, second)) <= DATE_TOLERANCE_DAYS
  );
}

function describeContent({ orderDate, totalMinor, items }: IncomingOrder): string {
  const itemDescriptions = items.map(({ name, quantity, unitPriceMinor }) =>
    [createComparisonKey(name), quantity, unitPriceMinor].join(':'),
  );
  return JSON.stringify([orderDate, totalMinor, itemDescriptions.sort()]);
}

/** Hashes the merchant with the transaction ID or, without one, with the date, total and items. */
export function createOrderKey(order: IncomingOrder): string {
  const identity = createComparisonKey(order.transactionId) || describeContent(order);
  return hash('sha256', `${normalizeMerchant(order.merchant)}:${identity}`, 'base64url');
}

export function hasItemKeys({ items }: IncomingOrder): boolean {
  return items.some(({ itemKey }) => itemKey !== undefined);
}
