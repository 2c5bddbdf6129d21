import { SYNCED_TABLES, type RowChanges, type RowIds } from '@inventory/core';
import type { RowKey } from '../database/dirtyRowRepository';

export function listChangedRowKeys({ upserts = {}, tombstones = {} }: RowChanges): RowKey[] {
  return SYNCED_TABLES.flatMap((tableName) => {
    const upsertedIds = upserts[tableName]?.map(({ id }) => id) ?? [];
    return [...upsertedIds, ...(tombstones[tableName] ?? [])].map((id) => ({ tableName, id }));
  });
}

export function groupRowIdsByTable(rowKeys: readonly RowKey[]): RowIds {
  const rowIds: RowIds = {};
  for (const { tableName, id } of rowKeys) {
    rowIds[tableName] ??= [];
    rowIds[tableName].push(id);
  }
  return rowIds;
}
