import { generateForwardingAlias } from '../accounts/forwardingAlias';
import { updateUser } from '../accounts/userRepository';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { runUserTransaction } from '../sync/userTransaction';
import { enqueueForwards } from './forwardingJobs';
import { insertForwards, isAliasInUse } from './forwardingRepository';
import { SmtpError } from './smtpError';

export type ForwardingDependencies = Pick<
  Dependencies,
  'config' | 'database' | 'cipher' | 'clock' | 'jobQueue' | 'rateLimiter' | 'logger'
>;

function parseAddress(address: string): { alias: string; domain: string } {
  const lowercaseAddress = address.toLowerCase();
  const separatorIndex = lowercaseAddress.lastIndexOf('@');
  return {
    alias: lowercaseAddress.slice(0, separatorIndex),
    domain: lowercaseAddress.slice(separatorIndex + 1),
  };
}

/** Throws an SmtpError unless `address` is a forwarding address within its hourly limit. */
export async function acceptRecipient(
  { config, database, rateLimiter }: ForwardingDependencies,
  address: string,
): Promise<void> {
  const { alias, domain } = parseAddress(address);
  if (domain !== config.forwardingDomain || !(await isAliasInUse(database, alias))) {
    throw new SmtpError('unknown_recipient');
  }
  await rateLimiter.consumePoint('messagesPerAlias', alias).catch((error: unknown) => {
    throw error instanceof ApiError ? new SmtpError('rate_limited') : error;
  });
}

/** Commits a copy of `encryptedBody` for each accepted recipient, and enqueues it. */
export async function acceptMessage(
  { database, clock, jobQueue }: ForwardingDependencies,
  recipientAddresses: readonly string[],
  encryptedBody: Buffer,
): Promise<void> {
  const aliases = recipientAddresses.map((address) => parseAddress(address).alias);
  const forwards = await insertForwards(database, aliases, {
    encryptedBody,
    receivedAt: clock.getNow().toISOString(),
  });
  // An alias can be regenerated, or its account deleted, while the message is being transferred.
  if (forwards.length === 0) {
    throw new SmtpError('unknown_recipient');
  }
  await enqueueForwards({ clock, jobQueue }, forwards);
}

/** Also clears the forwarding confirmation, which was for the previous address. */
export function regenerateForwardingAddress(
  { database }: ForwardingDependencies,
  userId: string,
): Promise<void> {
  return runUserTransaction(database, userId, (transaction) =>
    updateUser(transaction, {
      forwardingAlias: generateForwardingAlias(),
      forwardingConfirmation: null,
    }),
  );
}

export function dismissForwardingConfirmation(
  { database }: ForwardingDependencies,
  userId: string,
): Promise<void> {
  return runUserTransaction(database, userId, (transaction) =>
    updateUser(transaction, { forwardingConfirmation: null }),
  );
}
