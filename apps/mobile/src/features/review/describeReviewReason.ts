import type { Purchase, PurchaseSource, ReviewReason } from '@inventory/core';
import type { Formatters } from '../../formatting';

type ReasonDescription = { label: string; explanation?: string };

type ReasonContext = {
  source: PurchaseSource | undefined;
  /** The purchase that a `possible_duplicate` resembles. Undefined once it is deleted. */
  similarPurchase: Purchase | undefined;
};

function describeSimilarPurchase(
  purchase: Purchase | undefined,
  { formatDate, formatPrice }: Formatters,
): string {
  if (!purchase?.orderDate || purchase.totalMinor === null) {
    return 'Another order from around that day had the same total.';
  }
  const orderText = purchase.merchant ? `Your order from ${purchase.merchant}` : 'Another order';
  const totalText = formatPrice({ amountMinor: purchase.totalMinor, currency: purchase.currency });
  return `${orderText} on ${formatDate(purchase.orderDate)} also came to ${totalText}.`;
}

export function describeReviewReason(
  reason: ReviewReason | null,
  { source, similarPurchase }: ReasonContext,
  formatters: Formatters,
): ReasonDescription {
  const documentName = source === 'file_import' ? 'file' : 'email';
  switch (reason) {
    case 'missing_price':
      return { label: `No price in the ${documentName}` };
    case 'missing_date':
      return { label: `No date in the ${documentName}` };
    case 'missing_items':
      return {
        label: `No items in the ${documentName}`,
        explanation: 'This is the whole order. Edit it to say what you bought.',
      };
    case 'total_mismatch':
      return { label: 'Doesn’t match the order total' };
    case 'unknown_category':
      return { label: 'Check the category' };
    case 'possible_duplicate':
      return {
        label: 'You may already have this',
        explanation: describeSimilarPurchase(similarPurchase, formatters),
      };
    case 'possible_return':
      return {
        label: 'Did you return this?',
        explanation: 'The shop sent a refund or cancellation for this order.',
      };
    case 'low_confidence':
    case null:
      return { label: 'Check the name and price' };
  }
}
