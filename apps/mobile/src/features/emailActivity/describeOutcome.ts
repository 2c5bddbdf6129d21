import type { EmailActivityEntry, EmailOutcome } from '@inventory/core';
import type { Formatters } from '../../formatting';

type OutcomeText = { summary: string; explanation: string };

type CountedOutcome = 'items_added' | 'possible_return';

const TEXT_BY_OUTCOME: Record<Exclude<EmailOutcome, CountedOutcome>, OutcomeText> = {
  queued: {
    summary: 'Reading…',
    explanation: 'This email has arrived and is waiting to be read.',
  },
  already_imported: {
    summary: 'Already imported',
    explanation:
      'We’ve seen this one before, so nothing was added twice. Items you deleted stay deleted.',
  },
  not_physical: {
    summary: 'No physical items',
    explanation:
      'This order has only digital items, services, tickets or food, which don’t go in your inventory.',
  },
  below_minimum_price: {
    summary: 'Under your minimum',
    explanation: 'Each item costs less than your “Skip items under” setting.',
  },
  unmatched_reversal: {
    summary: 'Refund, no match',
    explanation:
      'This refund or cancellation didn’t match anything in your inventory when it arrived.',
  },
  forwarding_confirmation: {
    summary: 'Forwarding request',
    explanation: 'Gmail asked you to confirm automatic forwarding.',
  },
  not_purchase: {
    summary: 'Not a purchase',
    explanation:
      'Only order confirmations and receipts add items. Shipping updates and offers don’t.',
  },
  failed: {
    summary: 'Couldn’t be read',
    explanation:
      'We couldn’t make sense of this email, so nothing was added. You can add its items yourself.',
  },
};

export function getSenderName({ merchant, senderDomain, source }: EmailActivityEntry): string {
  return merchant ?? senderDomain ?? (source === 'gmail' ? 'Email in Gmail' : 'Forwarded email');
}

export function describeOutcome(
  { outcome, addedItemCount, reviewItemCount }: EmailActivityEntry,
  { formatCount }: Formatters,
): OutcomeText {
  const reviewItemsText = formatCount(reviewItemCount, 'item');
  if (outcome === 'items_added') {
    return {
      summary:
        reviewItemCount < addedItemCount
          ? `${formatCount(addedItemCount, 'item')} added`
          : `${reviewItemsText} to review`,
      explanation:
        reviewItemCount > 0
          ? `We sent ${reviewItemsText} to review. Items there count toward your total once you accept them.`
          : 'This order went straight into your inventory.',
    };
  }
  if (outcome === 'possible_return') {
    return {
      summary: `Refund for ${reviewItemsText}`,
      explanation: `This order was refunded or cancelled, so we sent ${reviewItemsText} to review to ask what you still have.`,
    };
  }
  return TEXT_BY_OUTCOME[outcome];
}
