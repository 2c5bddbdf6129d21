import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../database/database';
import type { UserTransaction } from '../sync/userTransaction';
import { AccountDeletedError } from './accountDeletedError';
import type { AccountTables } from './accountTables';

type UsersTable = AccountTables['users'];

export type User = Selectable<UsersTable>;

/** Throws an AccountDeletedError when `userId` does not exist. */
export function getUser(database: Database, userId: string): Promise<User> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new AccountDeletedError(userId));
}

export function findUserByEmail(database: Database, email: string): Promise<User | undefined> {
  return database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Returns the ID of the user with `user.email`. An existing user is not changed. */
export async function findOrInsertUser(
  database: Database,
  user: Insertable<UsersTable>,
): Promise<string> {
  const { id } = await database
    .insertInto('users')
    .values(user)
    // DO NOTHING would return no row.
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email: user.email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Locks the user's row until the transaction ends. Throws an AccountDeletedError without one. */
export function incrementSyncVersion(database: Database, userId: string): Promise<User> {
  return database
    .updateTable('users')
    .set((expression) => ({ syncVersion: expression('syncVersion', '+', 1) }))
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(() => new AccountDeletedError(userId));
}

export async function updateUser(
  { database, userId }: UserTransaction,
  changes: Updateable<UsersTable>,
): Promise<void> {
  await database.updateTable('users').set(changes).where('id', '=', userId).execute();
}

/** Foreign keys cascade to all of the user's rows. */
export async function deleteUser({ database, userId }: UserTransaction): Promise<void> {
  await database.deleteFrom('users').where('id', '=', userId).execute();
}
