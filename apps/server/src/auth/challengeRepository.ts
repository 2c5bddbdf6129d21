import type { Timestamp } from '@inventory/core';
import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../database/database';
import type { AuthTables } from './authTables';

export type Challenge = Selectable<AuthTables['signInChallenges']>;

export async function insertChallenge(
  database: Database,
  challenge: Insertable<AuthTables['signInChallenges']>,
): Promise<void> {
  await database.insertInto('signInChallenges').values(challenge).execute();
}

/**
 * Counts and reads in one statement, so that parallel requests each get their own `attemptCount`.
 * Returns undefined when the challenge is unknown, used or expired.
 */
export function countChallengeAttempt(
  database: Database,
  challengeId: string,
  now: Timestamp,
): Promise<Challenge | undefined> {
  return database
    .updateTable('signInChallenges')
    .set((expression) => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where('id', '=', challengeId)
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();
}

/** Returns false when another request has already deleted the challenge. */
export async function deleteChallenge(database: Database, challengeId: string): Promise<boolean> {
  const result = await database
    .deleteFrom('signInChallenges')
    .where('id', '=', challengeId)
    .executeTakeFirst();
  return result.numDeletedRows > 0;
}

export async function deleteChallengesByEmail(database: Database, email: string): Promise<void> {
  await database.deleteFrom('signInChallenges').where('email', '=', email).execute();
}

export async function deleteExpiredChallenges(database: Database, now: Timestamp): Promise<void> {
  await database.deleteFrom('signInChallenges').where('expiresAt', '<=', now).execute();
}
