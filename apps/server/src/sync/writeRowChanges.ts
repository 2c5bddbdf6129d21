import { SYNCED_TABLES, type RowChanges, type SyncedTable } from '@inventory/core';
import { sql } from 'kysely';
import { discardPlansBeforeBulkWrite } from '../database/discardPlans';
import { isAnyOf } from '../database/isAnyOf';
import { createRecordSet } from '../database/recordSet';
import { convertToSnakeCase } from '../database/snakeCase';
import { SYNCED_COLUMNS } from './syncedColumns';
import type { UserTransaction } from './userTransaction';

async function upsertRecords(
  { database, userId, syncVersion }: UserTransaction,
  table: SyncedTable,
  records: readonly Record<string, unknown>[] = [],
): Promise<void> {
  if (records.length === 0) {
    return;
  }
  await discardPlansBeforeBulkWrite(database, records.length);
  // Raw SQL, because the query builder is slow to compile a hundred column references.
  const columnNames = SYNCED_COLUMNS[table].map(convertToSnakeCase);
  const columns = sql.raw(columnNames.join());
  const assignments = sql.raw(columnNames.map((name) => `${name} = excluded.${name}`).join());
  await sql`
    INSERT INTO ${sql.table(table)} (user_id, sync_version, ${columns})
    SELECT ${userId}, ${syncVersion}, ${columns}
    FROM ${createRecordSet(table, SYNCED_COLUMNS[table], records)}
    ON CONFLICT (user_id, id)
    DO UPDATE SET sync_version = excluded.sync_version, ${assignments}
  `.execute(database);
}

async function replaceRowsWithTombstones(
  { database, userId, syncVersion }: UserTransaction,
  table: SyncedTable,
  rowIds: readonly string[] = [],
): Promise<void> {
  if (rowIds.length === 0) {
    return;
  }
  await discardPlansBeforeBulkWrite(database, rowIds.length);
  await sql`
    WITH deleted_rows AS (
      DELETE FROM ${sql.table(table)}
      WHERE user_id = ${userId} AND ${isAnyOf('id', rowIds)}
      RETURNING user_id, id
    )
    INSERT INTO tombstones (user_id, sync_version, table_name, row_id)
    SELECT user_id, ${syncVersion}, ${table}, id FROM deleted_rows
    ON CONFLICT (user_id, id) DO UPDATE SET sync_version = excluded.sync_version
  `.execute(database);
}

/** Writes any number of rows with one statement per table. An ID may occur once per table. */
export async function writeRowChanges(
  transaction: UserTransaction,
  { upserts = {}, tombstones = {} }: RowChanges,
): Promise<void> {
  const recordsByTable = {
    ...upserts,
    recaps: upserts.recaps?.map(({ id, weekStart, ...body }) => ({ id, weekStart, body })),
  };
  // SYNCED_TABLES lists each parent before its children, as the foreign keys require.
  for (const table of SYNCED_TABLES) {
    await upsertRecords(transaction, table, recordsByTable[table]);
  }
  for (const table of SYNCED_TABLES.toReversed()) {
    await replaceRowsWithTombstones(transaction, table, tombstones[table]);
  }
}
