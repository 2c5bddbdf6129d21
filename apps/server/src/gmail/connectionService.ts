import type { GmailImportPeriod, Timestamp } from '@inventory/core';
import { DateTime } from 'luxon';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { runUserTransaction, type UserTransaction } from '../sync/userTransaction';
import {
  deleteConnection,
  findConnection,
  insertConnection,
  updateConnection,
} from './connectionRepository';
import { deleteQueuedGmailMessages } from './gmailMessageRepository';
import { encryptGrant, type Grant } from './grant';
import { gmailRevocationJob } from './revocationJobs';
import { insertRevocation } from './revocationRepository';
import { enqueueSyncStep } from './syncJobs';

type ConnectionDependencies = Pick<Dependencies, 'database' | 'cipher' | 'clock' | 'jobQueue'>;

const YEAR_COUNT_BY_IMPORT_PERIOD = { one_year: 1, three_years: 3 };

function getPeriodStart(importPeriod: GmailImportPeriod, now: Date): Timestamp | null {
  if (importPeriod === 'everything') {
    return null;
  }
  const years = YEAR_COUNT_BY_IMPORT_PERIOD[importPeriod];
  return DateTime.fromJSDate(now).minus({ years }).toJSDate().toISOString();
}

async function removeConnection(transaction: UserTransaction): Promise<void> {
  const connection = await deleteConnection(transaction);
  if (connection) {
    await deleteQueuedGmailMessages(transaction);
    await insertRevocation(transaction.database, connection.encryptedGrant);
  }
}

/** Replaces the user's connection, if there is one, and starts the import. */
export async function connectMailbox(
  { database, cipher, clock, jobQueue }: ConnectionDependencies,
  { userId, importPeriod }: { userId: string; importPeriod: GmailImportPeriod },
  grant: Grant,
): Promise<void> {
  const now = clock.getNow();
  await runUserTransaction(database, userId, async (transaction) => {
    await removeConnection(transaction);
    await insertConnection(transaction, {
      mailboxAddress: grant.mailboxAddress,
      encryptedGrant: encryptGrant(cipher, grant),
      searchStartAt: getPeriodStart(importPeriod, now),
      syncStartedAt: now.toISOString(),
      nextStepAt: now.toISOString(),
    });
  });
  await enqueueSyncStep(jobQueue, userId);
  await jobQueue.enqueueJob(gmailRevocationJob, undefined);
}

/** Stops a running import and retains the imported assets. */
export async function disconnectMailbox(
  { database, jobQueue }: ConnectionDependencies,
  userId: string,
): Promise<void> {
  await runUserTransaction(database, userId, removeConnection);
  await jobQueue.enqueueJob(gmailRevocationJob, undefined);
}

/** Starts a sync unless one is running. It does not shorten a backoff. */
export async function requestSync(
  { database, clock, jobQueue }: ConnectionDependencies,
  userId: string,
): Promise<void> {
  const now = clock.getNow().toISOString();
  await runUserTransaction(database, userId, async (transaction) => {
    const connection = await findConnection(transaction);
    if (connection?.status !== 'connected') {
      throw new ApiError('conflict', `Gmail is not connected: userId=${userId}`);
    }
    await updateConnection(transaction, connection.id, {
      syncStartedAt: connection.syncStartedAt ?? now,
      nextStepAt: connection.failureCount > 0 ? connection.nextStepAt : now,
    });
  });
  await enqueueSyncStep(jobQueue, userId);
}
