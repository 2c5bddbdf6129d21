import type { CalendarDate } from '../dates';
import { ValidationError } from './validationError';

export function validateNotInFuture(
  field: string,
  date: CalendarDate,
  maxDate: CalendarDate,
): void {
  if (date > maxDate) {
    const message = `Expected ${field} <= maxDate: ${field}=${date}, maxDate=${maxDate}`;
    throw new ValidationError('date_in_future', message, field);
  }
}

/**
 * Returns the latest valid date of a sale or removal. An order from a time zone that is ahead can
 * have a `purchaseDate` after `today`, and its disposal cannot precede that date.
 */
export function getMaxDisposalDate(purchaseDate: CalendarDate, today: CalendarDate): CalendarDate {
  return purchaseDate > today ? purchaseDate : today;
}

export function validateNotBeforePurchase(
  field: string,
  date: CalendarDate,
  purchaseDate: CalendarDate,
): void {
  if (date < purchaseDate) {
    const message = `Expected ${field} >= purchaseDate: ${field}=${date}, purchaseDate=${purchaseDate}`;
    throw new ValidationError('date_before_purchase', message, field);
  }
}
