import {
  SYNCED_TABLES,
  type MutationScope,
  type RowByTable,
  type RowChanges,
  type ScopedRows,
  type SyncedTable,
} from '@inventory/core';
import type { SqlDatabase } from '../device/deviceServices';
import { selectDocuments } from './selectDocuments';

/** SQLite uses an expression index only when a query repeats its expression exactly. */
const SQL_BY_INDEXED_FIELD = {
  id: 'id',
  purchaseId: "document ->> 'purchaseId'",
  assetId: "document ->> 'assetId'",
  parentId: "document ->> 'parentId'",
};

export function listRows<Table extends SyncedTable>(
  connection: SqlDatabase,
  table: Table,
): Promise<RowByTable[Table][]> {
  return selectDocuments(connection, `select document from ${table}`);
}

function findRows<Table extends SyncedTable>(
  connection: SqlDatabase,
  table: Table,
  field: keyof typeof SQL_BY_INDEXED_FIELD,
  values: readonly string[],
): Promise<RowByTable[Table][]> {
  return selectDocuments(
    connection,
    `select document from ${table}
     where ${SQL_BY_INDEXED_FIELD[field]} in (select value from json_each(?))`,
    [JSON.stringify(values)],
  );
}

export async function findScopedRows(
  connection: SqlDatabase,
  scope: MutationScope,
): Promise<ScopedRows> {
  const targetAssets = await findRows(connection, 'assets', 'id', scope.assetIds);
  const purchaseIds = [...scope.purchaseIds, ...targetAssets.map(({ purchaseId }) => purchaseId)];
  const [purchases, assets] = await Promise.all([
    findRows(connection, 'purchases', 'id', purchaseIds),
    findRows(connection, 'assets', 'purchaseId', purchaseIds),
  ]);
  const assetIds = assets.map(({ id }) => id);
  const [snapshots, attachments] = await Promise.all([
    findRows(connection, 'snapshots', 'assetId', assetIds),
    findRows(connection, 'attachments', 'parentId', [...purchaseIds, ...assetIds]),
  ]);
  return { purchases, assets, snapshots, attachments };
}

/** Runs at most two statements per table, for any number of rows. */
export async function writeRowChanges(
  connection: SqlDatabase,
  { upserts = {}, tombstones = {} }: RowChanges,
): Promise<void> {
  for (const table of SYNCED_TABLES) {
    if (tombstones[table]?.length) {
      await connection.runAsync(
        `delete from ${table} where id in (select value from json_each(?))`,
        [JSON.stringify(tombstones[table])],
      );
    }
    if (upserts[table]?.length) {
      await connection.runAsync(
        `insert or replace into ${table} (id, document)
         select value ->> 'id', value from json_each(?)`,
        [JSON.stringify(upserts[table])],
      );
    }
  }
}

export async function deleteAllRows(connection: SqlDatabase): Promise<void> {
  await connection.execAsync(SYNCED_TABLES.map((table) => `delete from ${table};`).join('\n'));
}
