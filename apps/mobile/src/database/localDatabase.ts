import { Mutex } from 'async-mutex';
import type { DatabaseFiles, SqlDatabase } from '../device/deviceServices';
import { MIGRATIONS } from './migrations';

export type DatabaseOperation<Result> = (connection: SqlDatabase) => Promise<Result>;

/**
 * One user's SQLite database. Operations run one at a time in call order: they share a connection,
 * on which transactions cannot overlap and a read would see uncommitted writes.
 */
export type LocalDatabase = {
  runQuery: <Result>(operation: DatabaseOperation<Result>) => Promise<Result>;
  runTransaction: <Result>(operation: DatabaseOperation<Result>) => Promise<Result>;
  /** Waits for the operations that were already requested. */
  close: () => Promise<void>;
};

function getDatabaseFileName(userId: string): string {
  return `user-${userId}.db`;
}

async function runInTransaction<Result>(
  connection: SqlDatabase,
  operation: DatabaseOperation<Result>,
): Promise<Result> {
  await connection.execAsync('begin immediate');
  try {
    const result = await operation(connection);
    await connection.execAsync('commit');
    return result;
  } catch (error) {
    // On a full disk SQLite rolls back by itself, and the failure of `rollback` would hide `error`.
    await connection.execAsync('rollback').catch(() => undefined);
    throw error;
  }
}

async function migrateDatabase(connection: SqlDatabase): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('pragma user_version', []);
  const pendingMigrations = MIGRATIONS.slice(row?.user_version);
  if (pendingMigrations.length > 0) {
    const statements = [...pendingMigrations, `pragma user_version = ${MIGRATIONS.length};`];
    await runInTransaction(connection, () => connection.execAsync(statements.join('\n')));
  }
}

/** Creates the database of `userId` if there is none, and applies pending migrations. */
export async function openLocalDatabase(
  databaseFiles: DatabaseFiles,
  userId: string,
): Promise<LocalDatabase> {
  const connection = await databaseFiles.openDatabase(getDatabaseFileName(userId));
  try {
    await connection.execAsync('pragma journal_mode = wal');
    await migrateDatabase(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  const mutex = new Mutex();
  return {
    runQuery: (operation) => mutex.runExclusive(() => operation(connection)),
    runTransaction: (operation) =>
      mutex.runExclusive(() => runInTransaction(connection, operation)),
    close: () => mutex.runExclusive(() => connection.closeAsync()),
  };
}

/** The database must be closed first. */
export function deleteLocalDatabase(databaseFiles: DatabaseFiles, userId: string): Promise<void> {
  return databaseFiles.deleteDatabase(getDatabaseFileName(userId));
}
