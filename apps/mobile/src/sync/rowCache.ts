import { SYNCED_TABLES, type RowByTable, type RowChanges, type SyncedTable } from '@inventory/core';
import {
  notifyManager,
  QueryClient,
  replaceEqualDeep,
  type QueryExecuteOptions,
} from '@tanstack/query-core';
import type { LocalDatabase } from '../database/localDatabase';
import { listRows } from '../database/rowRepository';

/** `isReset` means that every row was deleted before the changes were written. */
export type CommittedChanges = RowChanges & { isReset?: boolean };

export type RowById<Row = { id: string }> = ReadonlyMap<string, Row>;

export function createQueryClient(): QueryClient {
  // The default network mode pauses every query while offline, including those that read SQLite.
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: {
      // A table is read from SQLite at most once per session.
      queries: { ...options, gcTime: Infinity },
      // The variables of a request can hold a password or a whole file.
      mutations: { ...options, gcTime: 0 },
    },
  });
}

function getTableQueryKey(table: SyncedTable): readonly string[] {
  return ['rows', table];
}

/** Loads the whole of `table`. It is never stale, because `updateRowCache` follows each commit. */
export function createTableQuery<Table extends SyncedTable>(
  { runQuery }: Pick<LocalDatabase, 'runQuery'>,
  table: Table,
): QueryExecuteOptions<RowById<RowByTable[Table]>> {
  return {
    queryKey: getTableQueryKey(table),
    queryFn: async () => {
      const rows = await runQuery((connection) => listRows(connection, table));
      return new Map(rows.map((row) => [row.id, row]));
    },
    staleTime: Infinity,
    structuralSharing: false,
  };
}

/** An unchanged row retains its identity, and so does `rowById` when no row changed. */
function applyTableChanges(
  rowById: RowById,
  upsertedRows: readonly { id: string }[],
  tombstoneIds: readonly string[],
): RowById {
  const deletedIds = tombstoneIds.filter((id) => rowById.has(id));
  const changedRows = upsertedRows.filter((row) => {
    const cachedRow = rowById.get(row.id);
    return !cachedRow || replaceEqualDeep(cachedRow, row) !== cachedRow;
  });
  if (deletedIds.length === 0 && changedRows.length === 0) {
    return rowById;
  }
  const nextRowById = new Map(rowById);
  deletedIds.forEach((id) => nextRowById.delete(id));
  changedRows.forEach((row) => nextRowById.set(row.id, row));
  return nextRowById;
}

function updateCachedTable(
  queryClient: QueryClient,
  table: SyncedTable,
  { upserts, tombstones, isReset }: CommittedChanges,
): void {
  const upsertedRows = upserts?.[table] ?? [];
  const tombstoneIds = tombstones?.[table] ?? [];
  if (!isReset && upsertedRows.length === 0 && tombstoneIds.length === 0) {
    return;
  }
  const queryKey = getTableQueryKey(table);
  const cachedRowById = queryClient.getQueryData<RowById>(queryKey);
  if (cachedRowById) {
    const rowById: RowById = isReset ? new Map() : cachedRowById;
    queryClient.setQueryData(queryKey, applyTableChanges(rowById, upsertedRows, tombstoneIds));
  } else {
    // A load that is in progress may have read the table before this commit.
    void queryClient.resetQueries({ queryKey });
  }
}

/** Applies one transaction's writes to the cached tables, and notifies observers once. */
export function updateRowCache(
  queryClient: QueryClient,
  changeSets: readonly CommittedChanges[],
): void {
  notifyManager.batch(() => {
    for (const changes of changeSets) {
      SYNCED_TABLES.forEach((table) => updateCachedTable(queryClient, table, changes));
    }
  });
}
