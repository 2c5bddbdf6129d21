import type { ExtractionResult } from '@inventory/core';
import { updateUser } from '../accounts/userRepository';
import type { Dependencies } from '../dependencies';
import { cleanShortText } from '../purchases/storableText';
import { runUserTransaction, type UserTransaction } from '../sync/userTransaction';
import type { ExtractedMessage } from './extractMessage';
import {
  completeMessage,
  lockQueuedMessage,
  type MessageResult,
  type QueuedMessage,
} from './inboundMessageRepository';
import { ingestMessage } from './ingestMessage';

export type StorageDependencies = Pick<Dependencies, 'database' | 'clock' | 'rateTable'>;

function isAboutOrder({ isPurchase, isReversal }: ExtractionResult): boolean {
  return isPurchase || isReversal;
}

async function applyMessage(
  dependencies: StorageDependencies,
  transaction: UserTransaction,
  message: QueuedMessage,
  { forwardingConfirmation, resultsByDocument }: ExtractedMessage,
): Promise<MessageResult> {
  if (!forwardingConfirmation) {
    return ingestMessage(dependencies, transaction, message, resultsByDocument);
  }
  const receivedAt = dependencies.clock.getNow().toISOString();
  await updateUser(transaction, {
    forwardingConfirmation: { ...forwardingConfirmation, receivedAt },
  });
  return { outcome: 'forwarding_confirmation' };
}

/** Applies a message to its user's data, stores its outcome and erases its body, atomically. */
export async function storeMessageResult(
  dependencies: StorageDependencies,
  message: QueuedMessage,
  extractedMessage: ExtractedMessage,
): Promise<void> {
  const { database } = dependencies;
  const firstOrder = extractedMessage.resultsByDocument.flat().find(isAboutOrder);
  const origin = {
    externalId: message.externalId ?? extractedMessage.messageId,
    senderDomain: extractedMessage.senderDomain,
    // Only an order has a merchant. The sender of any other message can be a person.
    merchant: cleanShortText(firstOrder?.merchant),
  };
  // A user transaction would make every phone of the user fetch the unchanged account.
  if (!firstOrder && !extractedMessage.forwardingConfirmation) {
    await completeMessage(database, message.id, { ...origin, outcome: 'not_purchase' });
    return;
  }
  await runUserTransaction(database, message.userId, async (transaction) => {
    if (await lockQueuedMessage(transaction, message.id)) {
      const result = await applyMessage(dependencies, transaction, message, extractedMessage);
      await completeMessage(transaction.database, message.id, { ...origin, ...result });
    }
  });
}
