import type { Dependencies } from '../dependencies';
import { runUserTransaction } from '../sync/userTransaction';
import {
  findConnection,
  updateConnection,
  type Connection,
  type ConnectionChanges,
} from './connectionRepository';
import { deleteQueuedGmailMessages, insertGmailMessages } from './gmailMessageRepository';
import { createGmailClient } from './google/gmailClient';
import { GoogleError, hasGoogleErrorKind } from './google/googleError';
import { decryptGrant, encryptGrant } from './grant';
import { SYNC_STEPS, type StepResult } from './syncSteps';

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 15 * 60_000;

function isStepDue({ status, nextStepAt }: Connection, now: Date): boolean {
  return status === 'connected' && nextStepAt <= now.toISOString();
}

function getFailureChanges(connection: Connection, error: unknown, now: Date): ConnectionChanges {
  if (hasGoogleErrorKind(error, 'access_denied')) {
    return { status: 'error', syncStartedAt: null };
  }
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** connection.failureCount, MAX_BACKOFF_MS);
  const retryTimeMs = error instanceof GoogleError ? error.retryTimeMs : 0;
  return {
    failureCount: connection.failureCount + 1,
    nextStepAt: new Date(Math.max(now.getTime() + backoffMs, retryTimeMs)).toISOString(),
    // A page token can expire during the backoff, so the search restarts.
    pageToken: null,
  };
}

async function attemptStep(
  dependencies: Dependencies,
  connection: Connection,
): Promise<StepResult> {
  const { cipher, clock, logger } = dependencies;
  try {
    const grant = decryptGrant(cipher, connection.encryptedGrant);
    const client = createGmailClient(dependencies, grant.tokens);
    const runStep = SYNC_STEPS[connection.nextStep];
    const result = await runStep({ dependencies, connection, client, now: clock.getNow() });
    const encryptedGrant = encryptGrant(cipher, { ...grant, tokens: client.getTokens() });
    return { ...result, changes: { ...result.changes, encryptedGrant, failureCount: 0 } };
  } catch (error) {
    logger.warn({ error, userId: connection.userId }, 'Gmail sync step failed');
    return { changes: getFailureChanges(connection, error, clock.getNow()) };
  }
}

/** Stores nothing if the user disconnected or reconnected during the step. */
function storeStepResult(
  { database, clock }: Dependencies,
  connection: Connection,
  { changes, foundMessages = [] }: StepResult,
): Promise<void> {
  return runUserTransaction(database, connection.userId, async (transaction) => {
    if (!(await updateConnection(transaction, connection.id, changes))) {
      return;
    }
    await insertGmailMessages(transaction, foundMessages, {
      gmailMailboxAddress: connection.mailboxAddress,
      receivedAt: clock.getNow().toISOString(),
    });
    if (changes.status === 'error') {
      // The search of a reconnection finds them again.
      await deleteQueuedGmailMessages(transaction);
    }
  });
}

/** Runs the user's next sync step and stores its result. Returns null when no step is due. */
export async function runDueStep(
  dependencies: Dependencies,
  userId: string,
): Promise<StepResult | null> {
  const { database, clock } = dependencies;
  const connection = await findConnection({ database, userId });
  if (!connection || !isStepDue(connection, clock.getNow())) {
    return null;
  }
  const result = await attemptStep(dependencies, connection);
  await storeStepResult(dependencies, connection, result);
  return result;
}
