import { createHash, randomBytes } from 'node:crypto';
import type { Timestamp } from '@inventory/core';
import type { Database } from '../database/database';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import {
  findSession,
  insertSession,
  updateSessionLastUse,
  type SessionKey,
} from './sessionRepository';

const TOKEN_BYTES = 32;
const MS_PER_DAY = 86_400_000;
const MAX_IDLE_MS = 365 * MS_PER_DAY;

/** Includes the user's sync state, so that a pull with nothing new needs no second query. */
export type Session = SessionKey & { syncEpoch: string; syncVersion: number };

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** A session that was last used before the returned time has expired. */
export function getSessionExpiryCutoff(now: Date): Timestamp {
  return new Date(now.getTime() - MAX_IDLE_MS).toISOString();
}

export async function createSession(
  database: Database,
  userId: string,
  now: Date,
): Promise<SessionKey & { token: string }> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const tokenHash = hashToken(token);
  await insertSession(database, { tokenHash, userId, lastUsedAt: now.toISOString() });
  return { token, tokenHash, userId };
}

/** Throws `invalid_session` or `account_deleted` unless `token` belongs to an existing user. */
export async function authenticateToken(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  token: string,
): Promise<Session> {
  const now = clock.getNow();
  const session = await findSession(database, hashToken(token));
  if (!session || session.lastUsedAt < getSessionExpiryCutoff(now)) {
    throw new ApiError('invalid_session', 'The session token is unknown, revoked or expired');
  }
  const { tokenHash, userId, syncEpoch, syncVersion, lastUsedAt } = session;
  if (userId === null || syncEpoch === null || syncVersion === null) {
    throw new ApiError('account_deleted', 'The account of this session was deleted');
  }
  if (now.getTime() - Date.parse(lastUsedAt) > MS_PER_DAY) {
    await updateSessionLastUse(database, tokenHash, now.toISOString());
  }
  return { tokenHash, userId, syncEpoch, syncVersion };
}
