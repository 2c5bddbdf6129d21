import type { GmailConnection } from '@inventory/core';
import type { Dependencies } from '../dependencies';
import { findConnection } from './connectionRepository';
import { countGmailMessages } from './gmailMessageRepository';

/** Returns the part of the connection that the app sees. */
export async function loadGmailStatus(
  { database, config }: Pick<Dependencies, 'database' | 'config'>,
  userId: string,
): Promise<GmailConnection> {
  const connection = config.gmail && (await findConnection({ database, userId }));
  if (!connection) {
    const status = config.gmail ? 'disconnected' : 'unavailable';
    return { status, mailboxAddress: null, lastSyncAt: null, progress: null };
  }
  const { status, mailboxAddress, lastSyncAt, syncStartedAt, failureCount } = connection;
  if (syncStartedAt === null) {
    return { status, mailboxAddress, lastSyncAt, progress: null };
  }
  const counts = await countGmailMessages({ database, userId }, syncStartedAt);
  const progress = { ...counts, isPaused: failureCount > 0 };
  return { status, mailboxAddress, lastSyncAt, progress };
}
