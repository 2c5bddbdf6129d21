import type { Account } from '@inventory/core';
import { listEmailActivity } from '../src/inboundMessages/emailActivityRepository';
import type { TestServer } from './testServer';
import { waitUntil } from './waitUntil';

export type EmailServer = Pick<TestServer, 'database' | 'sendEmail'>;

type Recipient = { account: Account };

/** Waits until none of the user's messages is queued, and returns the user's email activity. */
export async function waitUntilProcessed(
  { database }: EmailServer,
  { account }: Recipient,
  timeoutMs?: number,
) {
  const queuedMessageQuery = database
    .selectFrom('inboundMessages')
    .select('id')
    .where('userId', '=', account.userId)
    .where('outcome', '=', 'queued')
    .limit(1);
  await waitUntil(async () => !(await queuedMessageQuery.executeTakeFirst()), timeoutMs);
  return listEmailActivity(database, account.userId);
}

/** Sends a message to the user's forwarding address, and returns its entry once it is processed. */
export async function deliverEmail(
  server: EmailServer,
  user: Recipient,
  rawMessage: string | Buffer,
) {
  const earlierEntries = await listEmailActivity(server.database, user.account.userId);
  await server.sendEmail(user.account.forwardingAddress, rawMessage);
  const entries = await waitUntilProcessed(server, user);
  return entries.find((entry) => !earlierEntries.some(({ id }) => id === entry.id));
}
