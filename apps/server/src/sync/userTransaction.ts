import { incrementSyncVersion, type User } from '../accounts/userRepository';
import type { Database } from '../database/database';

/** Identifies whose rows a query reads. A UserTransaction is one. */
export type UserScope = { database: Database; userId: string };

export type UserTransaction = UserScope & {
  /** The version to store in every synced row that the transaction writes. */
  syncVersion: number;
  /** The user's row at the start of the transaction. */
  user: User;
};

/**
 * Runs every write to a user's rows. The lock on the user's row makes versions commit in order, so
 * a pull can never pass a version that commits later. Do network calls and parsing before it.
 * Throws an AccountDeletedError when the user does not exist.
 */
export function runUserTransaction<Result>(
  database: Database,
  userId: string,
  operation: (transaction: UserTransaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const user = await incrementSyncVersion(transaction, userId);
    return operation({ database: transaction, userId, syncVersion: user.syncVersion, user });
  });
}
