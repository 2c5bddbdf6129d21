import { Database } from 'node-sqlite3-wasm';
import type { DatabaseFiles, SqlDatabase } from '../../src/device/deviceServices';

function openConnection(database: Database, fileName: string): SqlDatabase {
  let isOpen = true;

  function getOpenDatabase() {
    if (!isOpen) {
      throw new Error(`The database connection is closed: fileName=${fileName}`);
    }
    return database;
  }

  // A connection that closed, or whose app was killed, loses its uncommitted transaction.
  if (database.inTransaction) {
    database.exec('rollback');
  }
  return {
    execAsync: async (sql) => getOpenDatabase().exec(sql),
    runAsync: async (sql, parameters) => getOpenDatabase().run(sql, parameters),
    getAllAsync: async (sql, parameters) => getOpenDatabase().all(sql, parameters),
    closeAsync: async () => {
      isOpen = false;
    },
  };
}

/** Real SQLite in memory. A database outlives its connections, as a file does. */
export function createFakeDatabaseFiles(): DatabaseFiles & { listFileNames: () => string[] } {
  const databaseByFileName = new Map<string, Database>();
  return {
    async openDatabase(fileName) {
      const database = databaseByFileName.get(fileName) ?? new Database();
      databaseByFileName.set(fileName, database);
      return openConnection(database, fileName);
    },
    async deleteDatabase(fileName) {
      databaseByFileName.get(fileName)?.close();
      databaseByFileName.delete(fileName);
    },
    listFileNames: () => [...databaseByFileName.keys()],
  };
}
