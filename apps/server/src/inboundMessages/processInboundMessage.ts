import { AccountDeletedError } from '../accounts/accountDeletedError';
import { getUser } from '../accounts/userRepository';
import { isInvalidDataError } from '../database/databaseErrors';
import type { Dependencies } from '../dependencies';
import { ExtractionError } from '../extraction/extractionError';
import { extractMessage } from './extractMessage';
import { completeMessage, startAttempt } from './inboundMessageRepository';
import { storeMessageResult, type StorageDependencies } from './storeMessageResult';

export const MAX_ATTEMPT_COUNT = 14;
const MAX_TIMEOUT_ATTEMPT_COUNT = 3;

type ProcessingDependencies = StorageDependencies &
  Pick<Dependencies, 'logger' | 'messageParser' | 'itemExtractor'>;

function isPermanentFailure(error: unknown, attemptCount: number): boolean {
  if (error instanceof ExtractionError) {
    // An overloaded server also times out on a message that it can otherwise read.
    return error.code !== 'timeout' || attemptCount >= MAX_TIMEOUT_ATTEMPT_COUNT;
  }
  return isInvalidDataError(error);
}

/**
 * Takes a queued row of `inbound_messages` to its outcome, and does nothing for any other row.
 * A message that cannot be read becomes `failed`. On an infrastructure error the promise rejects
 * and the row stays queued for the caller to retry, up to MAX_ATTEMPT_COUNT attempts.
 * @param readRawMessage - Returns the message's MIME bytes.
 */
export async function processInboundMessage(
  dependencies: ProcessingDependencies,
  messageId: string,
  readRawMessage: () => Uint8Array | Promise<Uint8Array>,
): Promise<void> {
  const { database, clock, logger } = dependencies;
  // Counted before the work, so that a message that crashes the process also reaches the limit.
  const message = await startAttempt(database, messageId, clock.getNow().toISOString());
  if (!message) {
    return;
  }
  if (message.attemptCount > MAX_ATTEMPT_COUNT) {
    logger.error({ messageId, maxAttemptCount: MAX_ATTEMPT_COUNT }, 'Message has no attempts left');
    await completeMessage(database, messageId, { outcome: 'failed' });
    return;
  }
  try {
    const user = await getUser(database, message.userId);
    const extractedMessage = await extractMessage(dependencies, user, await readRawMessage());
    await storeMessageResult(dependencies, message, extractedMessage);
  } catch (error) {
    if (isPermanentFailure(error, message.attemptCount)) {
      logger.warn({ error, messageId }, 'Message is unreadable');
      await completeMessage(database, messageId, { outcome: 'failed' });
    } else if (!(error instanceof AccountDeletedError)) {
      throw error;
    }
  }
}
