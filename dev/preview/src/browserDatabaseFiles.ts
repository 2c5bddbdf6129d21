import type { DatabaseFiles, SqlDatabase } from '@inventory/mobile/src/device/deviceServices';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { getDeviceState } from './deviceState';

function matchesPattern(sql: string, pattern: string | null): boolean {
  return pattern !== null && new RegExp(pattern, 'i').test(sql);
}

/** Calls `runQuery` unless the device state stalls or fails `sql`. */
function injectFault<Result>(sql: string, runQuery: () => Promise<Result>): Promise<Result> {
  const { stalledQueryPattern, failingQueryPattern } = getDeviceState();
  if (matchesPattern(sql, stalledQueryPattern)) {
    return new Promise(() => undefined);
  }
  if (matchesPattern(sql, failingQueryPattern)) {
    return Promise.reject(new Error(`Injected database failure: sql=${sql}`));
  }
  return runQuery();
}

async function openDatabase(fileName: string): Promise<SqlDatabase> {
  const database = await openDatabaseAsync(fileName);
  return {
    execAsync: (sql) => database.execAsync(sql),
    runAsync: (sql, parameters) => injectFault(sql, () => database.runAsync(sql, parameters)),
    getAllAsync: (sql, parameters) => injectFault(sql, () => database.getAllAsync(sql, parameters)),
    closeAsync: () => database.closeAsync(),
  };
}

export const browserDatabaseFiles: DatabaseFiles = {
  openDatabase,
  deleteDatabase: deleteDatabaseAsync,
};
