import type { PurchaseSource, ReviewReason } from '@inventory/core';

type ReasonDescription = { label: string; explanation?: string };

export function describeReviewReason(
  reason: ReviewReason | null,
  source: PurchaseSource | undefined,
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
        explanation: 'Another order from around that day has the same total.',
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
