import type { SyncedTable } from '@inventory/core';
import type { SqlDatabase } from '../device/deviceServices';

export type RowKey = { tableName: SyncedTable; id: string };

const SELECT_ROW_KEYS = "select value ->> 'tableName', value ->> 'id' from json_each(?)";

/** A row is dirty from a local write until a pull has returned the server's version of it. */
export async function insertDirtyRows(
  connection: SqlDatabase,
  rowKeys: readonly RowKey[],
): Promise<void> {
  const sql = `insert or ignore into dirtyRows (tableName, id) ${SELECT_ROW_KEYS}`;
  await connection.runAsync(sql, [JSON.stringify(rowKeys)]);
}

export function listDirtyRows(connection: SqlDatabase, limit: number): Promise<RowKey[]> {
  return connection.getAllAsync('select tableName, id from dirtyRows limit ?', [limit]);
}

export async function deleteDirtyRows(
  connection: SqlDatabase,
  rowKeys: readonly RowKey[],
): Promise<void> {
  const sql = `delete from dirtyRows where (tableName, id) in (${SELECT_ROW_KEYS})`;
  await connection.runAsync(sql, [JSON.stringify(rowKeys)]);
}
