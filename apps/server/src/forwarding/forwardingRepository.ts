import type { Timestamp } from '@inventory/core';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { isAnyOf } from '../database/isAnyOf';

/** It doubles with each attempt, so the 14 attempts of a message span about a day. */
const FIRST_RETRY_DELAY_SECONDS = 5;
/** PostgreSQL sends a value as hexadecimal text, which the driver needs several copies to decode. */
const BODY_SLICE_BYTES = 256 * 1024;

export type QueuedForward = { id: string; receivedAt: Timestamp; sizeBytes: number };

const SIZE_BYTES_COLUMN = sql<number>`octet_length(encrypted_body)`.as('sizeBytes');

export async function isAliasInUse(database: Database, alias: string): Promise<boolean> {
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('forwardingAlias', '=', alias)
    .executeTakeFirst();
  return user !== undefined;
}

/** Inserts one queued message for each of `aliases` that belongs to a user. */
export function insertForwards(
  database: Database,
  aliases: readonly string[],
  { encryptedBody, receivedAt }: { encryptedBody: Buffer; receivedAt: Timestamp },
): Promise<QueuedForward[]> {
  return database
    .insertInto('inboundMessages')
    .columns(['userId', 'source', 'receivedAt', 'encryptedBody'])
    .expression(
      sql`
        SELECT id, 'forward', ${receivedAt}, ${encryptedBody}
        FROM users WHERE ${isAnyOf('forwardingAlias', aliases)}
      `,
    )
    .returning(['id', 'receivedAt', SIZE_BYTES_COLUMN])
    .execute();
}

async function getBodySlice(
  database: Database,
  messageId: string,
  offset: number,
): Promise<Buffer> {
  const slice = sql<Buffer | null>`substr(encrypted_body, ${offset + 1}, ${BODY_SLICE_BYTES})`;
  const message = await database
    .selectFrom('inboundMessages')
    .select(slice.as('slice'))
    .where('id', '=', messageId)
    .executeTakeFirst();
  if (!message?.slice) {
    throw new Error(`Message has no body: messageId=${messageId}`);
  }
  return message.slice;
}

/** Throws when the message has been processed or deleted. */
export async function getEncryptedBody(database: Database, messageId: string): Promise<Buffer> {
  const slices: Buffer[] = [];
  do {
    slices.push(await getBodySlice(database, messageId, slices.length * BODY_SLICE_BYTES));
  } while (slices.at(-1)?.length === BODY_SLICE_BYTES);
  return Buffer.concat(slices);
}

/** Returns the oldest queued forwards that were never attempted or whose retry delay has passed. */
export function listDueForwards(
  database: Database,
  now: Timestamp,
  maxCount: number,
): Promise<QueuedForward[]> {
  const retryDelay = sql`make_interval(secs => ${FIRST_RETRY_DELAY_SECONDS} * 2 ^ (attempt_count - 1))`;
  return database
    .selectFrom('inboundMessages')
    .select(['id', 'receivedAt', SIZE_BYTES_COLUMN])
    .where('source', '=', 'forward')
    .where('outcome', '=', 'queued')
    .where(sql<boolean>`(attempt_count = 0 OR last_attempt_at + ${retryDelay} <= ${now})`)
    .orderBy('receivedAt')
    .limit(maxCount)
    .execute();
}
