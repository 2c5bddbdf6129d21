import type { ExtractionResult } from '@inventory/core';
import { listAddedAssets, type GmailLink, type ItemResult } from '../purchases/incomingOrder';
import { ingestPurchases, type IngestionDependencies } from '../purchases/ingestPurchases';
import { ingestReversal, type ReversalResult } from '../purchases/ingestReversal';
import type { UserTransaction } from '../sync/userTransaction';
import type { MessageResult, QueuedMessage } from './inboundMessageRepository';

/** A message that added no item reports the first of these that applies to any part of it. */
const OUTCOME_PRECEDENCE = [
  'possible_return',
  'already_imported',
  'below_minimum_price',
  'not_physical',
  'unmatched_reversal',
] as const;

function getGmailLink({
  gmailMailboxAddress,
  gmailThreadId,
}: QueuedMessage): GmailLink | undefined {
  return gmailMailboxAddress && gmailThreadId ? { gmailMailboxAddress, gmailThreadId } : undefined;
}

function summarizeResults(
  itemResults: ItemResult[],
  reversalResults: ReversalResult[],
): MessageResult {
  const outcomes = new Set([...itemResults, ...reversalResults].map(({ outcome }) => outcome));
  const otherOutcome = OUTCOME_PRECEDENCE.find((outcome) => outcomes.has(outcome));
  const addedAssets = listAddedAssets(itemResults);
  const reviewAssetIds = [...addedAssets, ...reversalResults.flatMap(({ assets }) => assets)]
    .filter(({ status }) => status === 'pending_review')
    .map(({ id }) => id);
  return {
    outcome: addedAssets.length > 0 ? 'items_added' : (otherOutcome ?? 'not_purchase'),
    addedItemCount: addedAssets.length,
    reviewItemCount: new Set(reviewAssetIds).size,
    unmatchedReversalId: reversalResults.map((result) => result.unmatchedReversalId).find(Boolean),
  };
}

/** Stores the orders and reversals of a message. */
export async function ingestMessage(
  dependencies: IngestionDependencies,
  transaction: UserTransaction,
  message: QueuedMessage,
  resultsByDocument: ExtractionResult[][],
): Promise<MessageResult> {
  const ordersByDocument = resultsByDocument
    .map((results) => results.filter(({ isPurchase }) => isPurchase))
    .filter((orders) => orders.length > 0);
  const itemResults: ItemResult[] = [];
  // One batch per document, because two attachments can be a shop's and PayPal's mail for one order.
  for (const orders of ordersByDocument) {
    const orderResults = await ingestPurchases(dependencies, transaction, {
      source: message.source,
      orders,
      minimumItemPrice: transaction.user.minimumItemPrice,
      gmailLink: getGmailLink(message),
    });
    itemResults.push(...orderResults.flat());
  }
  const reversalResults: ReversalResult[] = [];
  for (const reversal of resultsByDocument.flat().filter(({ isReversal }) => isReversal)) {
    reversalResults.push(await ingestReversal(dependencies, transaction, reversal));
  }
  return summarizeResults(itemResults, reversalResults);
}
