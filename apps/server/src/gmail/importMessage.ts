import pLimit from 'p-limit';
import type { Dependencies } from '../dependencies';
import { completeMessage, startAttempt } from '../inboundMessages/inboundMessageRepository';
import { processInboundMessage } from '../inboundMessages/processInboundMessage';
import {
  deleteGmailMessage,
  setMessageTimestamps,
  type QueuedGmailMessage,
} from './gmailMessageRepository';
import type { GmailClient } from './google/gmailClient';
import { hasGoogleErrorKind } from './google/googleError';

export const MAX_FETCH_ATTEMPT_COUNT = 12;

// The imports of all users share one thread of the extraction pool. The others stay free for forwards.
const limitProcessing = pLimit(1);

/** Counts a failed fetch, so that a message that Gmail can never return does not block the sync. */
async function countFetchFailure(
  { database, clock }: Dependencies,
  client: GmailClient,
  message: QueuedGmailMessage,
): Promise<void> {
  // Rejects during an outage of Gmail, which must not use up the attempts of a message.
  await client.getProfile();
  await startAttempt(database, message.id, clock.getNow().toISOString());
  if (message.attemptCount + 1 >= MAX_FETCH_ATTEMPT_COUNT) {
    await completeMessage(database, message.id, { outcome: 'failed' });
  }
}

/** Fetches and processes a message. It stays queued when the promise rejects. */
export async function importMessage(
  dependencies: Dependencies,
  client: GmailClient,
  message: QueuedGmailMessage,
): Promise<void> {
  const { database, clock } = dependencies;
  const scope = { database, userId: message.userId };
  try {
    const { rawMessage, gmailReceivedAt } = await client.fetchMessage(message.externalId);
    const receivedAt = clock.getNow().toISOString();
    await setMessageTimestamps(scope, message.id, { receivedAt, gmailReceivedAt });
    await limitProcessing(() => processInboundMessage(dependencies, message.id, () => rawMessage));
  } catch (error) {
    if (hasGoogleErrorKind(error, 'not_found')) {
      return deleteGmailMessage(scope, message.id);
    }
    if (hasGoogleErrorKind(error, 'response_too_large')) {
      return completeMessage(database, message.id, { outcome: 'failed' });
    }
    if (hasGoogleErrorKind(error, 'unavailable')) {
      await countFetchFailure(dependencies, client, message);
    }
    throw error;
  }
}
