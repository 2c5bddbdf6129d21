import { groupBy, SYNCED_TABLES, type RowChanges, type RowIds } from '@inventory/core';
import { isAnyOf } from '../database/isAnyOf';
import type { Change } from './changeRepository';
import { readRows } from './readRows';
import { isValidRowId } from './rowId';
import type { UserScope } from './userTransaction';

/** Returns the current state of each changed or dirty row: the row if it exists, or a tombstone. */
export async function readRowChanges(
  userScope: UserScope,
  changes: readonly Change[],
  dirtyRowIds: RowIds,
): Promise<RowChanges> {
  const changesByTable = groupBy(changes, ({ tableName }) => tableName);
  const rowChanges: RowChanges = {};
  for (const table of SYNCED_TABLES) {
    const changedIds = changesByTable.get(table)?.map(({ rowId }) => rowId) ?? [];
    const dirtyIds = dirtyRowIds[table] ?? [];
    const queryIds = [...changedIds, ...dirtyIds.filter((id) => isValidRowId(table, id))];
    const rows =
      queryIds.length > 0 ? await readRows(userScope, table, isAnyOf('id', queryIds)) : [];

    const missingIds = new Set([...changedIds, ...dirtyIds]);
    rows.forEach(({ id }) => missingIds.delete(id));
    if (rows.length > 0) {
      rowChanges.upserts = { ...rowChanges.upserts, [table]: rows };
    }
    if (missingIds.size > 0) {
      rowChanges.tombstones = { ...rowChanges.tombstones, [table]: [...missingIds] };
    }
  }
  return rowChanges;
}
